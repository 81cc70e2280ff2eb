import type { Dataset } from '../../dev/datasets/dataset';
import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import type { ServiceRecord } from '../../src/domain/model';
import { fillField, fillTotal, pressButton } from '../support/controls';
import { defineScene } from '../support/scene';

const { civic: vehicleId } = SAMPLE_VEHICLE_IDS;
const HISTORY_PATH = `/vehicles/${vehicleId}/history`;
const NEW_RECORD_PATH = `/records/new?vehicleId=${vehicleId}`;

const sampleGarage = createSampleGarage('2027-01-11');

const record: ServiceRecord = {
  id: '5d0c7a52-7c0b-4a55-9b57-0f3f4f6f8a01',
  vehicleId,
  date: '2027-01-09',
  odometer: 68_400,
  category: 'maintenance',
  itemKeys: ['oil', 'air_filter'],
  parts: [
    { name: '0W-20 oil, 1 qt', costMinor: 849, quantity: 4 },
    { name: 'Oil filter', costMinor: 999, quantity: 1 },
  ],
  laborMinor: 2500,
  totalMinor: 7464,
  isTotalOverridden: true,
  isPaidByPreviousOwner: false,
  vendor: 'Main Street Auto',
  notes: 'Drain plug washer replaced. Front pads at 4 mm.',
};
const RECORD_PATH = `/records/${record.id}`;

const largeRecord: ServiceRecord = {
  ...record,
  odometer: 9_999_999,
  category: 'repair',
  itemKeys: [],
  parts: [
    {
      name: 'Remanufactured continuously variable transmission with torque converter and fluid',
      costMinor: 2_500_000_000,
      quantity: 12,
    },
  ],
  laborMinor: 2_500_000_000,
  totalMinor: 30_000_000_000,
  isPaidByPreviousOwner: true,
  vendor: 'Riverside Motors Certified Transmission and Drivetrain Service Center North',
};

const dataset: Dataset = { ...sampleGarage, records: [...sampleGarage.records, record] };
const largeDataset: Dataset = {
  ...sampleGarage,
  currency: 'IDR',
  records: [...sampleGarage.records, largeRecord],
};

defineScene('history', { dataset: 'sample', path: HISTORY_PATH });
defineScene('history-all-vehicles', { dataset: 'sample', path: '/history' });
defineScene('history-empty', { dataset: { ...sampleGarage, records: [] }, path: HISTORY_PATH });
defineScene('history-no-results', { dataset: 'sample', path: `${HISTORY_PATH}?search=clutch` });
defineScene('history-large-values', { dataset: largeDataset, path: HISTORY_PATH });
defineScene('history-period', {
  dataset: 'sample',
  path: `${HISTORY_PATH}?startDate=2026-01-01&endDate=2026-12-31`,
});
defineScene('history-period-sheet', {
  dataset: 'sample',
  path: HISTORY_PATH,
  prepare: ({ page }) => pressButton(page, 'All time'),
});
defineScene('history-custom-period', {
  dataset: 'sample',
  path: HISTORY_PATH,
  async prepare({ page }) {
    await pressButton(page, 'All time');
    await pressButton(page, 'Custom period');
  },
});

defineScene('record-detail', { dataset, path: RECORD_PATH });
defineScene('record-detail-large-values', { dataset: largeDataset, path: RECORD_PATH });
defineScene('record-detail-delete', {
  dataset,
  path: RECORD_PATH,
  prepare: ({ page }) => pressButton(page, 'Delete record'),
});

defineScene('record-form', { dataset: 'sample', path: NEW_RECORD_PATH });
defineScene('record-form-preset', { dataset: 'sample', path: `${NEW_RECORD_PATH}&itemKey=oil` });
defineScene('record-form-edit', { dataset, path: `${RECORD_PATH}/edit` });
defineScene('record-form-large-values', { dataset: largeDataset, path: `${RECORD_PATH}/edit` });
defineScene('record-form-part', {
  dataset: 'sample',
  path: NEW_RECORD_PATH,
  async prepare({ page }) {
    await fillField(page, 'Date', '08/15/2026');
    await pressButton(page, 'Add part');
    await fillField(page, 'Part', 'fil');
  },
});
defineScene('record-form-errors', {
  dataset: 'sample',
  path: NEW_RECORD_PATH,
  async prepare({ page }) {
    await fillField(page, 'Date', '01/11/2028');
    await pressButton(page, 'Add part');
    await fillField(page, 'Part', 'Oil');
    await fillField(page, 'Quantity', '4,5');
    await fillField(page, 'Labor', '-5');
    await fillTotal(page, '12.345');
    await pressButton(page, 'Save record');
  },
});
defineScene('record-form-odometer-warning', {
  dataset: 'sample',
  path: NEW_RECORD_PATH,
  async prepare({ page }) {
    await fillField(page, 'Odometer', '684500');
    await pressButton(page, 'Save record');
  },
});
defineScene('record-form-payer', {
  dataset: 'sample',
  path: NEW_RECORD_PATH,
  async prepare({ page }) {
    await fillField(page, 'Date', '03/01/2019');
    await fillField(page, 'Labor', '500');
    await pressButton(page, 'Save record');
  },
});
