import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import type { Dataset } from '../../dev/datasets/dataset';
import { buildBlankCustomItem } from '../../src/domain/customItems';
import { defineScene } from '../support/scene';

const { civic, van, leaf } = SAMPLE_VEHICLE_IDS;
const CIVIC_PATH = `/vehicles/${civic}`;
const REGISTRATION_ID = '5a3c1e00-0000-4000-8000-0000000000a1';
const LONG_ITEM_ID = '5a3c1e00-0000-4000-8000-0000000000a2';
const sample = createSampleGarage('2027-01-11');

const withoutRecords: Dataset = { ...sample, records: [] };
const withCustomItems: Dataset = {
  ...sample,
  records: sample.records.map((record) =>
    record.vehicleId === civic && record.category === 'inspection'
      ? { ...record, itemKeys: [LONG_ITEM_ID] }
      : record,
  ),
  healthItems: [
    {
      ...buildBlankCustomItem(REGISTRATION_ID, civic),
      name: 'Registration',
      intervalDays: 365,
      initialDueDate: '2027-02-28',
    },
    {
      ...buildBlankCustomItem(LONG_ITEM_ID, civic),
      name: 'Underbody rust protection and cavity wax',
    },
  ],
};

defineScene('health', { dataset: withCustomItems, path: `${CIVIC_PATH}/health` });
defineScene('health-electric', { dataset: 'sample', path: `/vehicles/${leaf}/health` });
defineScene('health-unknown', { dataset: withoutRecords, path: `${CIVIC_PATH}/health` });
defineScene('health-stale-odometer', {
  dataset: createSampleGarage('2026-07-11'),
  path: `${CIVIC_PATH}/health`,
});
defineScene('health-copy-intervals', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/health`,
  async prepare({ page }) {
    await page.getByRole('button', { name: /Copy intervals/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Work van/ })
      .click();
  },
});

defineScene('health-setup', {
  dataset: { ...sample, records: sample.records.filter((record) => record.itemKeys[0] === 'oil') },
  path: `${CIVIC_PATH}/setup`,
});
defineScene('health-setup-last-done', {
  dataset: withoutRecords,
  path: `${CIVIC_PATH}/setup`,
  async prepare({ page }) {
    await page.getByRole('button', { name: 'Last done…: Oil' }).click();
    await page.getByRole('button', { name: 'Previous year' }).click();
    await page.getByRole('radio', { name: 'August 2026' }).click();
  },
});
defineScene('health-setup-bought-new', {
  dataset: withoutRecords,
  path: `${CIVIC_PATH}/setup`,
  prepare: ({ page }) => page.getByRole('button', { name: /Bought new/ }).click(),
});

defineScene('item-guide-overdue', { dataset: 'sample', path: `${CIVIC_PATH}/items/oil` });
defineScene('item-guide-forecast', { dataset: 'sample', path: `${CIVIC_PATH}/items/brakes` });
defineScene('item-guide-unknown', {
  dataset: 'sample',
  path: `/vehicles/${van}/items/spark_plugs`,
});
defineScene('item-guide-custom', {
  dataset: withCustomItems,
  path: `${CIVIC_PATH}/items/${REGISTRATION_ID}`,
});
defineScene('item-guide-field-error', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/items/oil`,
  async prepare({ page }) {
    await page.getByRole('textbox', { name: 'Distance' }).fill('0');
    await page.getByRole('button', { name: 'Save' }).click();
  },
});
defineScene('item-new', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/items/new`,
  prepare: ({ page }) => page.getByRole('radio', { name: 'Timing belt' }).click(),
});

defineScene('part-timeline', {
  dataset: withCustomItems,
  path: `${CIVIC_PATH}/parts`,
  prepare: ({ page }) => page.getByRole('button', { name: /Wiper/ }).click(),
});
defineScene('part-timeline-empty', { dataset: withoutRecords, path: `${CIVIC_PATH}/parts` });

defineScene('due', { dataset: 'vans', path: '/due' });
defineScene('due-empty', { dataset: withoutRecords, path: '/due' });
