import type { Page } from '@playwright/test';

import type { TypedRow } from '@/db/sync/rowTypes';
import type { SyncRequest } from '@/services/sync/syncProtocol';

import { SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import {
  buildConflict,
  buildSyncResponse,
  type ResponseOptions,
  reviseRow,
} from '../../dev/sync/syncResponses';
import { defineScene, type SceneContext } from '../support/scene';

const devState = { isSyncSupported: true };
const EARLIER_TIME = '2027-01-11T15:42:00.000Z';

/** Scripts the answers to `/sync`, which the stand-in lacks. Null leaves a request unanswered. */
async function scriptSync(
  page: Page,
  getOptions: (request: SyncRequest) => ResponseOptions | null,
): Promise<void> {
  await page.route('**/sync', async (route) => {
    const request: SyncRequest = route.request().postDataJSON();
    const options = getOptions(request);
    if (options) await route.fulfill({ json: buildSyncResponse(request, options) });
  });
  await page.evaluate(() => devControls.getAccount().sync.requestSync());
}

function scriptHalfRestore({ page }: SceneContext): Promise<void> {
  return scriptSync(page, ({ cursor }) =>
    cursor === 0 ? { cursor: 62, lastSequenceNumber: 100, hasMore: true } : null,
  );
}

/** Answers the sample garage's upload with one Review entry of each kind. */
async function scriptReviewEntries({ page }: SceneContext): Promise<void> {
  await scriptSync(page, ({ changes }) => {
    const rows = changes as unknown as TypedRow[];
    const vehicles = rows.filter((row) => row.type === 'vehicle');
    const records = rows.filter((row) => row.type === 'serviceRecord');
    const [record, rejectedRecord] = records.filter(({ row }) => row.parts.length > 0).reverse();
    const [civic, leaf] = [SAMPLE_VEHICLE_IDS.civic, SAMPLE_VEHICLE_IDS.leaf].map((id) =>
      vehicles.find(({ row }) => row.id === id),
    );
    if (!record || !civic || !leaf) return {};
    const deletion = { updatedAt: EARLIER_TIME, deletedAt: EARLIER_TIME };
    const otherRecord = reviseRow(record, {
      updatedAt: EARLIER_TIME,
      totalMinor: record.row.totalMinor + 1250,
      notes: 'Includes the disposal fee. Ask about the rear wiper next time.',
    });
    return {
      rows: [
        buildConflict(otherRecord),
        buildConflict(reviseRow(civic, { ...deletion, plate: 'OLD 123' })),
        reviseRow(leaf, deletion),
      ],
      findRejection: ({ id }) =>
        id === rejectedRecord?.row.id ? { code: 'invalid_row', invalidFields: ['notes'] } : null,
    };
  });
  await page
    .getByText(/^(4 changes need your review|Two versions)$/)
    .last()
    .waitFor();
}

defineScene('restore', { devState, prepare: scriptHalfRestore });
defineScene('restore-offline', {
  devState,
  async prepare({ app, page }) {
    await app.setServerReachable(false);
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByText(/^No connection/).waitFor();
  },
});
defineScene('restore-with-vehicles', { devState, dataset: 'sample', prepare: scriptHalfRestore });

defineScene('garage-review-notice', { devState, dataset: 'sample', prepare: scriptReviewEntries });
defineScene('review', {
  devState,
  dataset: 'sample',
  path: '/review',
  prepare: scriptReviewEntries,
});
defineScene('review-empty', { path: '/review' });

defineScene('backup-complete', {
  devState,
  path: '/settings',
  async prepare({ page }) {
    await scriptSync(page, () => ({}));
    await page.getByText('Backed up just now').waitFor();
  },
});
defineScene('backup-failed', { devState, dataset: 'sample', path: '/settings' });
defineScene('sign-out-with-changes', {
  dataset: 'sample',
  path: '/settings/account',
  prepare: ({ page }) => page.getByRole('button', { name: 'Sign out' }).click(),
});
