import { SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import { fillField, fillTotal, pressButton, pressSheetButton } from '../support/controls';
import { pickReceipts } from '../support/receipts';
import { defineScene, type SceneContext } from '../support/scene';

const OVERVIEW_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;
const FORM_PATH = `/records/new?vehicleId=${SAMPLE_VEHICLE_IDS.civic}`;

function definePhotoScene(name: string, prepare: (context: SceneContext) => Promise<unknown>) {
  defineScene(name, {
    dataset: 'sample',
    path: OVERVIEW_PATH,
    async prepare(context) {
      await context.app.navigate(FORM_PATH);
      await prepare(context);
    },
  });
}

/** Saves a record with three receipts, and opens it once the first one has `state`. */
async function openSavedRecord({ page }: SceneContext, state: string): Promise<void> {
  await fillField(page, 'Vendor', 'Main Street Auto');
  await fillField(page, 'Notes', 'Winter service');
  await pickReceipts(page);
  await fillTotal(page, '74.64');
  await pressButton(page, 'Save record');
  await pressButton(page, /^Winter service/);
  await page.getByRole('button', { name: `Photo 3 of 3, ${state}` }).waitFor();
  await page.getByText('Record saved').waitFor({ state: 'hidden' });
}

async function openRefusedRecord(context: SceneContext): Promise<void> {
  context.server.setState({ errorCode: 'photo_quota_exceeded', pathPrefix: '/photos' });
  await openSavedRecord(context, 'Failed');
}

async function openRecordWithoutFiles(context: SceneContext): Promise<void> {
  const { page, server } = context;
  await openSavedRecord(context, 'Uploaded');
  await pressButton(page, 'Back');
  server.setState({ errorCode: 'not_found', pathPrefix: '/photos' });
  await page.evaluate(async () => {
    const { services, storageId, queryClient } = devControls.getAccount();
    await services.photoFiles.getDirectory(storageId).deleteDirectory();
    queryClient.removeQueries({ queryKey: ['photoUri'] });
  });
  await pressButton(page, /^Winter service/);
  await page.getByRole('button', { name: 'Photo 3 of 3, Missing' }).waitFor();
}

definePhotoScene('photos-source', ({ page }) => pressButton(page, 'Add photos'));
definePhotoScene('photos-form', async ({ page }) => {
  await fillField(page, 'Vendor', 'Main Street Auto');
  await pickReceipts(page);
  await page.getByText('3 of 10 photos').scrollIntoViewIfNeeded();
});
definePhotoScene('photos-denied', async ({ page }) => {
  await page.evaluate(() => {
    devControls.runtime.services.photoPicker.pickPhotos = async () => 'permissionDenied';
  });
  await pressButton(page, 'Add photos');
  await pressSheetButton(page, 'Take a photo');
  await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
});
definePhotoScene('photos-uploaded', (context) => openSavedRecord(context, 'Uploaded'));
definePhotoScene('photos-pending', async (context) => {
  await context.app.setDevState({ isOnline: false });
  await openSavedRecord(context, 'Pending');
});
definePhotoScene('photos-failed', openRefusedRecord);
definePhotoScene('photos-failed-settings', async (context) => {
  await openRefusedRecord(context);
  await context.app.navigate('/settings');
});
definePhotoScene('photos-missing', openRecordWithoutFiles);
definePhotoScene('photos-marker', async (context) => {
  await openSavedRecord(context, 'Uploaded');
  await context.app.navigate(`${OVERVIEW_PATH}/history`);
});
definePhotoScene('gallery', async (context) => {
  await openSavedRecord(context, 'Uploaded');
  await pressButton(context.page, /^Photo 1 of 3/);
});
definePhotoScene('gallery-missing', async (context) => {
  await openRecordWithoutFiles(context);
  await pressButton(context.page, /^Photo 1 of 3/);
});
