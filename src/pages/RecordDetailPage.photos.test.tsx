import { beforeEach, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { markFailed } from '@/db/photos/uploadStates';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { pressControl, waitUntilSettled } from '../../dev/testing/controls';
import { getServerPhotos, seedPhoto, seedRemotePhoto } from '../../dev/testing/photoBuilders';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

let app: TestApp;
let recordId: string;

beforeEach(async () => {
  app = await startTestApp();
  recordId = (await seedRecord(app.database, (await seedVehicle(app.database)).id)).id;
});

async function openRecord(): Promise<void> {
  await app.render(`/records/${recordId}`);
  await waitUntilSettled();
}

async function seedInterruptedUpload(): Promise<void> {
  app.services.network.setOnline(false);
  const photoId = await seedPhoto(app.account, recordId);
  await app.database.write((transaction) => markFailed(transaction, photoId, 'connection'));
  app.services.network.setOnline(true);
}

it('shows why an upload failed, and uploads on retry', async () => {
  app.services.server.setState({ errorCode: 'photo_quota_exceeded', pathPrefix: '/photos' });
  await seedPhoto(app.account, recordId);
  await app.account.photos.runQueue();
  await openRecord();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/photo storage is full/)).toBeOnTheScreen();

  app.services.server.setState({ errorCode: null });
  await pressControl('Retry upload');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(screen.queryByText('Retry upload')).toBeNull();
});

it('offers the retry in Garage too', async () => {
  await seedInterruptedUpload();
  await app.render('/');

  await pressControl('Retry upload');

  expect(getServerPhotos(app.account).size).toBe(1);
});

it('leads from Settings to the record with a failed upload', async () => {
  await seedInterruptedUpload();
  await app.render('/settings');

  await pressControl(/1 photo was not uploaded/);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it("downloads another phone's photo when the connection returns", async () => {
  await seedRemotePhoto(app.account, recordId);
  app.services.network.setOnline(false);
  await openRecord();
  expect(app.services.photoFiles.files.size).toBe(0);

  act(() => app.services.network.setOnline(true));
  await waitUntilSettled();

  expect(screen.getByTestId('thumbnail', { includeHiddenElements: true })).toBeTruthy();
  expect(app.services.photoFiles.files.size).toBe(1);
});

it('waits for a photo that another phone has yet to upload', async () => {
  const id = await seedRemotePhoto(app.account, recordId, { isUploaded: false });
  await openRecord();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();

  await act(() => seedRemotePhoto(app.account, recordId, { id }));
  await waitUntilSettled();

  expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  expect(app.services.photoFiles.files.size).toBe(1);
});

it('marks and explains a file that is missing everywhere', async () => {
  await seedRemotePhoto(app.account, recordId);
  getServerPhotos(app.account).clear();
  await openRecord();

  await pressControl('Photo 1 of 1, Missing');

  expect(screen.getByText('This photo is not available')).toBeOnTheScreen();
});

it('deletes the files with the record', async () => {
  await seedPhoto(app.account, recordId);
  await app.account.photos.runQueue();
  await openRecord();

  await pressControl('Delete record');
  await pressControl('Delete');

  expect(app.services.photoFiles.files.size).toBe(0);
  expect(getServerPhotos(app.account).size).toBe(0);
});
