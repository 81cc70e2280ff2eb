import { beforeEach, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { listPhotos } from '@/db/photos/photoQueries';

import {
  buildJpegBytes,
  buildPickedPhotos,
  type FakePhotoPicker,
} from '../../dev/fakes/fakePhotoPicker';
import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl, waitUntilSettled } from '../../dev/testing/controls';
import { getServerPhotos, seedPhoto, seedRemotePhoto } from '../../dev/testing/photoBuilders';
import { listSavedRecords } from '../../dev/testing/recordForm';
import { launchTestApp, startTestApp, type TestApp } from '../../dev/testing/testApp';
import { stopRuntime } from '../../dev/testing/testRuntime';

let app: TestApp;
let vehicleId: string;

beforeEach(async () => {
  app = await startTestApp();
  vehicleId = (await seedVehicle(app.database)).id;
});

const openNewForm = () => app.render(`/records/new?vehicleId=${vehicleId}`);
const listSavedPhotos = () => app.database.read(listPhotos);
const countFiles = () => app.services.photoFiles.files.size;

async function pickPhotos(
  result: FakePhotoPicker['nextResult'],
  source = 'Choose from library',
): Promise<void> {
  app.services.photoPicker.nextResult = result;
  await pressControl('Add photos');
  await pressControl(source);
}

async function restartApp(): Promise<void> {
  screen.unmount();
  await stopRuntime(app.runtime);
  app = await launchTestApp(app.services);
}

it('acceptance 10: a record with a photo saves offline, and the photo uploads after reconnecting', async () => {
  app.services.network.setOnline(false);
  await app.render(`/vehicles/${vehicleId}`);
  await pressControl('Add record');
  await fillField('Notes', 'Wiper blades');
  await pickPhotos(buildPickedPhotos(1), 'Take a photo');
  await pressControl('Save record');
  expect(screen.getByLabelText('Has photos')).toBeOnTheScreen();
  await pressControl(/Wiper blades/);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(getServerPhotos(app.account).size).toBe(0);

  act(() => app.services.network.setOnline(true));
  await waitUntilSettled();

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(getServerPhotos(app.account).size).toBe(1);
});

it('explains a denied permission, links to the settings and still saves', async () => {
  await openNewForm();
  await pickPhotos('permissionDenied', 'Take a photo');
  expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();

  await pressControl('Open phone settings');
  await pressControl('Save record');

  expect(app.services.photoPicker.isSettingsOpen).toBe(true);
  expect(await listSavedRecords(app.database, vehicleId)).toHaveLength(1);
});

it('keeps the first ten photos and says so', async () => {
  await openNewForm();
  await pickPhotos(buildPickedPhotos(4));
  await pickPhotos(buildPickedPhotos(7));

  expect(screen.getByText(/holds up to 10 photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
  await pressControl('Save record');
  expect(await listSavedPhotos()).toHaveLength(10);
});

it('keeps the other photos when one cannot be read', async () => {
  await openNewForm();
  await pickPhotos([{ readJpeg: () => Promise.reject(new Error()) }, ...buildPickedPhotos(1)]);

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 10 photos')).toBeOnTheScreen();
});

it('reports a full disk and still saves the record', async () => {
  app.services.photoFiles.isDiskFull = true;
  await openNewForm();
  await pickPhotos(buildPickedPhotos(1));
  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();

  await pressControl('Save record');

  expect(await listSavedRecords(app.database, vehicleId)).toHaveLength(1);
  expect(await listSavedPhotos()).toEqual([]);
});

it('holds the save until a picked photo is converted', async () => {
  let finishConversion: (bytes: Uint8Array) => void = noop;
  const conversion = new Promise<Uint8Array>((resolve) => (finishConversion = resolve));
  await openNewForm();
  await pickPhotos([{ readJpeg: () => conversion }]);
  expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled();

  finishConversion(buildJpegBytes());
  await waitUntilSettled();
  await pressControl('Save record');

  expect(await listSavedPhotos()).toHaveLength(1);
});

it('deletes the files of a removed photo and of a discarded form', async () => {
  await openNewForm();
  await pickPhotos(buildPickedPhotos(3));
  await pressControl('Remove photo 2');
  expect(countFiles()).toBe(2);

  await pressControl('Close');
  await pressControl('Discard');

  expect(countFiles()).toBe(0);
});

it('restores the photos of a draft after the process was killed', async () => {
  await openNewForm();
  await pickPhotos(buildPickedPhotos(2));

  await restartApp();
  await openNewForm();
  await pressControl('Save record');

  expect(await listSavedPhotos()).toHaveLength(2);
  expect(countFiles()).toBe(2);
});

it('reopens the form with the photo when the app was stopped behind the camera', async () => {
  await openNewForm();
  await fillField('Vendor', 'Main Street Auto');
  await pickPhotos(new Promise(noop), 'Take a photo');

  await restartApp();
  app.services.photoPicker.pendingPhotos = buildPickedPhotos(1);
  await app.render('/');
  await waitUntilSettled();

  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Main Street Auto');
  expect(screen.getByText('1 of 10 photos')).toBeOnTheScreen();
});

it('starts the next record without photos after "Save and add another"', async () => {
  await openNewForm();
  await pickPhotos(buildPickedPhotos(1));

  await pressControl('Save and add another');

  expect(screen.queryByText('1 of 10 photos')).toBeNull();
  expect(await listSavedPhotos()).toHaveLength(1);
  expect(countFiles()).toBe(1);
});

it('keeps a saved photo when its removal is discarded', async () => {
  const record = await seedRecord(app.database, vehicleId);
  await seedPhoto(app.account, record.id);
  await app.render(`/records/${record.id}/edit`);

  await pressControl('Remove photo 1');
  await pressControl('Close');
  await pressControl('Discard');

  expect(await listSavedPhotos()).toHaveLength(1);
  expect(countFiles()).toBe(1);
});

it('removes a saved photo and keeps one that another phone added meanwhile', async () => {
  const record = await seedRecord(app.database, vehicleId);
  await seedPhoto(app.account, record.id);
  await app.render(`/records/${record.id}/edit`);
  await pressControl('Remove photo 1');
  const otherPhotoId = await act(() => seedRemotePhoto(app.account, record.id));

  await pressControl('Save record');

  expect(await listSavedPhotos()).toMatchObject([{ id: otherPhotoId }]);
  expect([...getServerPhotos(app.account).keys()]).toEqual([otherPhotoId]);
});
