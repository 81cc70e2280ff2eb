import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { photoAggregate } from '@/db/aggregates';
import { saveDraft } from '@/db/drafts';
import { savePhotoChanges } from '@/db/photos/photoWrites';
import { deleteRecords } from '@/db/records/recordWrites';
import { keepAllCurrentVersions } from '@/db/review/conflicts';
import { saveRows } from '@/db/syncedRows';
import { deleteVehicles } from '@/db/vehicles/vehicleWrites';
import type { ServiceRecord } from '@/domain/model';

import { buildJpegBytes } from '../../../dev/fakes/fakePhotoPicker';
import { createScriptedSyncServices, exchangeOnce, readRow } from '../../../dev/sync/scriptedSync';
import { buildConflict, buildSyncResponse } from '../../../dev/sync/syncResponses';
import { seedRecord, seedVehicle } from '../../../dev/testing/builders';
import {
  getServerPhotos,
  listUploadStates,
  seedPhoto,
  seedRemotePhoto,
} from '../../../dev/testing/photoBuilders';
import { getOpenAccount, signInTestUser, stopRuntime } from '../../../dev/testing/testRuntime';
import { createTestServices, type TestServices } from '../../../dev/testing/testServices';
import { type Account, eraseAccountData } from '../account/account';
import { type Runtime, startRuntime } from '../runtime';

let services: TestServices;
let runtime: Runtime;
let account: Account;
let record: ServiceRecord;

async function startAccount(testServices = createTestServices()): Promise<void> {
  services = testServices;
  runtime = await startRuntime(services);
  account = await signInTestUser(runtime);
  record = await seedRecord(account.database, (await seedVehicle(account.database)).id);
}

async function seedUploadedPhoto(): Promise<string> {
  const photoId = await seedPhoto(account, record.id);
  await account.photos.runQueue();
  return photoId;
}

function removePhoto(photoId: string): Promise<void> {
  return account.database.write((transaction) =>
    savePhotoChanges(transaction, record.id, { addedPhotoIds: [], removedPhotoIds: [photoId] }),
  );
}

const deleteRecord = () =>
  account.database.write((transaction) => deleteRecords(transaction, [record.id]));

/** Stores the live row, as the pull after the revival of its record does. */
function revivePhoto(id: string): Promise<void> {
  const row = { id, recordId: record.id, position: 0, remoteKey: null };
  return account.database.write((transaction) => saveRows(transaction, photoAggregate, [row]));
}

async function countFilesAfterQueue(): Promise<{ phone: number; server: number }> {
  await account.photos.runQueue();
  return { phone: services.photoFiles.files.size, server: getServerPhotos(account).size };
}

afterEach(() => stopRuntime(runtime));

describe('files', () => {
  beforeEach(() => startAccount());

  it("downloads another phone's photo once and keeps it", async () => {
    const photoId = await seedRemotePhoto(account, record.id);
    await account.photos.resolveUri(photoId);
    services.network.setOnline(false);

    expect(await account.photos.readBytes(photoId)).toEqual(Uint8Array.of(255, 216, 255, 224, 7));
  });

  it('downloads an uploaded photo again when its file is missing', async () => {
    const photoId = await seedUploadedPhoto();
    services.photoFiles.files.clear();

    expect(await account.photos.readBytes(photoId)).toEqual(Uint8Array.of(255, 216, 255, 224, 0));
  });

  it('resolves to null when neither the phone nor the server has the file', async () => {
    const photoId = await seedRemotePhoto(account, record.id, { isUploaded: false });

    expect(await account.photos.readBytes(photoId)).toBeNull();
    expect(await listUploadStates(account, record.id)).toEqual(['onOtherPhone']);
  });

  it('rejects a download on a full disk, and succeeds later', async () => {
    const photoId = await seedRemotePhoto(account, record.id);
    services.photoFiles.isDiskFull = true;
    await expect(account.photos.resolveUri(photoId)).rejects.toThrow('ENOSPC');

    services.photoFiles.isDiskFull = false;

    expect(await account.photos.resolveUri(photoId)).toContain(photoId);
  });

  it('refuses an id that is a path', async () => {
    await expect(account.photos.stageFile('../photo', buildJpegBytes())).rejects.toThrow('UUID');
    await expect(account.photos.resolveUri('../photo')).rejects.toThrow('UUID');
  });

  it('deletes at the next start the staged files that no draft refers to', async () => {
    const [abandonedId, draftedId] = [randomUUID(), randomUUID()];
    await account.photos.stageFile(abandonedId, buildJpegBytes());
    await account.photos.stageFile(draftedId, buildJpegBytes());
    await account.database.write((transaction) =>
      saveDraft(transaction, 'newRecord', { addedPhotoIds: [draftedId] }),
    );

    await stopRuntime(runtime);
    runtime = await startRuntime(services);
    await getOpenAccount(runtime).photos.runQueue();

    expect([...services.photoFiles.files.keys()]).toEqual([
      `${account.storageId}/${draftedId}.jpg`,
    ]);
  });

  it('never discards an attached file', async () => {
    const photoId = await seedUploadedPhoto();
    await account.photos.stageFile(photoId, buildJpegBytes());

    await account.photos.discardStagedFiles([photoId]);

    expect(services.photoFiles.files.size).toBe(1);
  });

  it("erases one account's files and keeps another's", async () => {
    await seedUploadedPhoto();
    await runtime.session.signOut();
    const otherAccount = await signInTestUser(runtime, 'other@example.com');
    const photoId = randomUUID();
    await otherAccount.photos.stageFile(photoId, buildJpegBytes());

    await eraseAccountData(services, account.storageId);

    expect([...services.photoFiles.files.keys()]).toEqual([
      `${otherAccount.storageId}/${photoId}.jpg`,
    ]);
  });
});

describe('deletion on a server without sync', () => {
  beforeEach(() => startAccount());

  it("removes a vehicle's files from the phone at once, and from the server once online", async () => {
    for (let index = 0; index < 51; index += 1) await seedPhoto(account, record.id);
    await account.photos.runQueue();
    services.network.setOnline(false);

    await account.database.write((transaction) => deleteVehicles(transaction, [record.vehicleId]));
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 51 });

    services.network.setOnline(true);
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 0 });
  });

  it('repeats a deletion that the server failed', async () => {
    const photoId = await seedUploadedPhoto();
    services.server.setState({ errorCode: 'server_error', pathPrefix: '/photos' });
    await removePhoto(photoId);
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 1 });

    services.server.setState({ errorCode: null });

    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 0 });
  });
});

describe('deletion on a server with sync', () => {
  beforeEach(() =>
    startAccount(createScriptedSyncServices(async (request) => buildSyncResponse(request))),
  );

  it("deletes a removed photo's server file once its tombstone is accepted", async () => {
    await removePhoto(await seedUploadedPhoto());
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 1 });

    await account.sync.runSync();

    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 0 });
  });

  it('deletes a removed photo that was never uploaded', async () => {
    services.network.setOnline(false);

    await removePhoto(await seedPhoto(account, record.id));

    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 0 });
  });

  it('keeps the server file while Review offers to restore the photo', async () => {
    const photoId = await seedUploadedPhoto();
    const conflict = buildConflict(await readRow(account.database, 'photo', photoId));
    await removePhoto(photoId);
    await exchangeOnce(account.database, { rows: [conflict] });
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 1 });

    await account.database.write(keepAllCurrentVersions);

    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 0 });
  });

  it('keeps the server file of a removed photo that was restored', async () => {
    const photoId = await seedUploadedPhoto();
    await removePhoto(photoId);
    await revivePhoto(photoId);
    await account.photos.runQueue();

    await deleteRecord();
    await account.sync.runSync();

    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 1 });
  });

  it("leaves a deleted record's uploaded file to the server, for a revival", async () => {
    const photoId = await seedUploadedPhoto();
    await deleteRecord();
    await account.sync.runSync();
    expect(await countFilesAfterQueue()).toEqual({ phone: 0, server: 1 });

    await revivePhoto(photoId);

    expect(await account.photos.readBytes(photoId)).toEqual(Uint8Array.of(255, 216, 255, 224, 0));
  });

  it("keeps the only copy of a deleted record's photo, and uploads it after a revival", async () => {
    services.network.setOnline(false);
    const photoId = await seedPhoto(account, record.id);
    await deleteRecord();
    services.network.setOnline(true);
    expect(await countFilesAfterQueue()).toEqual({ phone: 1, server: 0 });

    await revivePhoto(photoId);

    expect(await countFilesAfterQueue()).toEqual({ phone: 1, server: 1 });
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('has, %i days after the deletion, %i only copies', async (dayCount, fileCount) => {
    services.network.setOnline(false);
    await seedPhoto(account, record.id);
    await deleteRecord();

    services.clock.setNow(addDays(services.clock.getNow(), dayCount));

    expect(await countFilesAfterQueue()).toEqual({ phone: fileCount, server: 0 });
  });
});
