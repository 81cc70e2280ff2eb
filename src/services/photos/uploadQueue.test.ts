import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { listPhotos } from '@/db/photos/photoQueries';
import { readUploadSummary, retryFailedUploads } from '@/db/photos/uploadStates';
import { deleteRecords } from '@/db/records/recordWrites';
import { resetToEpoch } from '@/db/sync/epochReset';

import { createScriptedSyncServices, readRow } from '../../../dev/sync/scriptedSync';
import { buildSyncResponse } from '../../../dev/sync/syncResponses';
import { seedRecord, seedVehicle } from '../../../dev/testing/builders';
import { getServerPhotos, listUploadStates, seedPhoto } from '../../../dev/testing/photoBuilders';
import { getOpenAccount, signInTestUser, stopRuntime } from '../../../dev/testing/testRuntime';
import { createTestServices, type TestServices } from '../../../dev/testing/testServices';
import type { Account } from '../account/account';
import { type Runtime, startRuntime } from '../runtime';

const HOUR_MS = 3_600_000;

let services: TestServices;
let runtime: Runtime;
let account: Account;
let recordId: string;

async function startAccount(testServices = createTestServices()): Promise<void> {
  services = testServices;
  runtime = await startRuntime(services);
  account = await signInTestUser(runtime);
  const vehicle = await seedVehicle(account.database);
  recordId = (await seedRecord(account.database, vehicle.id)).id;
}

/** Streaming a request body takes turns of the real event loop. */
async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < 20; turn += 1) await vi.advanceTimersByTimeAsync(0);
}

const countUploadRequests = () =>
  services.server.requestLog.filter((request) => request === 'POST /photos').length;
const listStates = () => listUploadStates(account, recordId);
const listFailures = async () =>
  (await account.database.read(listPhotos)).map(({ failure }) => failure);

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(async () => {
  await stopRuntime(runtime);
  vi.useRealTimers();
});

describe('on a server without sync', () => {
  beforeEach(() => startAccount());

  it('uploads a saved photo and stores its remote key', async () => {
    const photoId = await seedPhoto(account, recordId);
    await account.photos.runQueue();

    expect(await listStates()).toEqual(['uploaded']);
    expect([...getServerPhotos(account).keys()]).toEqual([photoId]);
    expect((await readRow(account.database, 'photo', photoId)).row.remoteKey).toBe(photoId);
  });

  it('retries a 5xx after 2, 6 and 18 seconds, and then fails', async () => {
    services.server.setState({ errorCode: 'server_error', pathPrefix: '/photos' });
    await seedPhoto(account, recordId);

    const requestCounts = [];
    for (const durationMs of [0, 1999, 1, 5999, 1, 17_999, 1, HOUR_MS]) {
      await advanceTime(durationMs);
      requestCounts.push(countUploadRequests());
    }

    expect(requestCounts).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
    expect(await listStates()).toEqual(['failed']);
  });

  it('retries a timeout three times, and then fails', async () => {
    services.server.setState({ delayMs: HOUR_MS, pathPrefix: '/photos' });
    await seedPhoto(account, recordId);

    await advanceTime(HOUR_MS);

    expect(countUploadRequests()).toBe(4);
    expect(await listFailures()).toEqual(['connection']);
  });

  it('waits for an upload that takes a minute', async () => {
    services.server.setState({ delayMs: 60_000, pathPrefix: '/photos' });
    await seedPhoto(account, recordId);

    await advanceTime(61_000);

    expect(countUploadRequests()).toBe(1);
    expect(await listStates()).toEqual(['uploaded']);
  });

  it.each([
    ['photo_corrupt', 'refused'],
    ['photo_too_large', 'refused'],
    ['photo_quota_exceeded', 'quota'],
  ] as const)('fails at once on the 4xx %s', async (errorCode, failure) => {
    services.server.setState({ errorCode, pathPrefix: '/photos' });
    await seedPhoto(account, recordId);

    await advanceTime(HOUR_MS);

    expect(countUploadRequests()).toBe(1);
    expect(await listFailures()).toEqual([failure]);
  });

  it('stores one file after a lost response', async () => {
    const { fetch } = services.server;
    vi.spyOn(services.server, 'fetch').mockImplementationOnce(async (request) => {
      await fetch(request);
      throw new TypeError('Failed to fetch');
    });
    await seedPhoto(account, recordId);
    await advanceTime(0);
    expect(getServerPhotos(account).size).toBe(1);

    await advanceTime(2000);

    expect(countUploadRequests()).toBe(2);
    expect(getServerPhotos(account).size).toBe(1);
    expect(await listStates()).toEqual(['uploaded']);
  });

  it('refreshes an expired token before a 401 counts as a refusal', async () => {
    services.clock.setNow(new Date(services.clock.getNow().getTime() + 24 * HOUR_MS));
    await seedPhoto(account, recordId);
    await account.photos.runQueue();

    expect(services.server.requestLog).toContain('POST /auth/refresh');
    expect(await listStates()).toEqual(['uploaded']);
  });

  it('uploads after the next sign-in when the session has ended', async () => {
    services.server.setState({ errorCode: 'session_ended' });
    await seedPhoto(account, recordId);
    await advanceTime(0);
    expect(runtime.session.store.getState().status).toBe('signedOut');

    services.server.setState({ errorCode: null });
    account = await signInTestUser(runtime);
    await advanceTime(0);

    expect(await listStates()).toEqual(['uploaded']);
  });

  it('uses no attempt while offline, and resumes on reconnect', async () => {
    services.server.setState({ errorCode: 'server_error', pathPrefix: '/photos' });
    await seedPhoto(account, recordId);
    await advanceTime(0);
    services.network.setOnline(false);
    await advanceTime(HOUR_MS);
    expect(await listStates()).toEqual(['pending']);

    services.server.setState({ errorCode: null });
    services.network.setOnline(true);
    await advanceTime(0);

    expect(await listStates()).toEqual(['uploaded']);
  });

  it('resumes after a restart', async () => {
    services.network.setOnline(false);
    await seedPhoto(account, recordId);
    await stopRuntime(runtime);
    services.network.setOnline(true);

    runtime = await startRuntime(services);
    account = getOpenAccount(runtime);
    await advanceTime(0);

    expect(await listStates()).toEqual(['uploaded']);
  });

  it('sends a failed upload again only on request', async () => {
    services.server.setState({ errorCode: 'photo_quota_exceeded', pathPrefix: '/photos' });
    await seedPhoto(account, recordId);
    await account.photos.runQueue();
    services.server.setState({ errorCode: null });
    await account.photos.runQueue();
    expect(await account.database.read(readUploadSummary)).toEqual({
      pendingCount: 0,
      failedCount: 1,
      interruptedCount: 0,
      failedRecordId: recordId,
    });

    await account.database.write(retryFailedUploads);
    await advanceTime(0);

    expect(await listStates()).toEqual(['uploaded']);
  });

  it('fails a photo whose file is missing, and uploads the next one', async () => {
    services.network.setOnline(false);
    await seedPhoto(account, recordId);
    services.photoFiles.files.clear();
    await seedPhoto(account, recordId);

    services.network.setOnline(true);
    await account.photos.runQueue();

    expect(await listFailures()).toEqual(['fileMissing', null]);
    expect(await listStates()).toEqual(['failed', 'uploaded']);
  });

  it('does not revive a photo that is deleted during its upload', async () => {
    services.server.setState({ delayMs: 1000, pathPrefix: '/photos' });
    await seedPhoto(account, recordId);
    await advanceTime(500);

    await account.database.write((transaction) => deleteRecords(transaction, [recordId]));
    await advanceTime(500);
    await advanceTime(1000);

    expect(await listStates()).toEqual([]);
    expect(getServerPhotos(account).size).toBe(0);
  });
});

describe('on a server with sync', () => {
  beforeEach(() =>
    startAccount(createScriptedSyncServices(async (request) => buildSyncResponse(request))),
  );

  it('waits while backup is paused', async () => {
    await account.sync.setPaused(true);
    await seedPhoto(account, recordId);
    await advanceTime(HOUR_MS);
    expect(await listStates()).toEqual(['pending']);

    await account.sync.setPaused(false);
    await advanceTime(0);

    expect(await listStates()).toEqual(['uploaded']);
  });

  it('re-sends only the files that a restored server lacks', async () => {
    await seedPhoto(account, recordId);
    const lostPhotoId = await seedPhoto(account, recordId);
    await account.photos.runQueue();
    getServerPhotos(account).delete(lostPhotoId);

    await account.database.write((transaction) => resetToEpoch(transaction, 'new-epoch'));
    await advanceTime(0);

    expect(countUploadRequests()).toBe(3);
    expect(getServerPhotos(account).size).toBe(2);
    expect(await listStates()).toEqual(['uploaded', 'uploaded']);
  });
});
