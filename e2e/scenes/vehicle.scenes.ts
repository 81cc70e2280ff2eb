import { SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import { defineScene } from '../support/scene';

const CIVIC_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;

defineScene('overview', { dataset: 'sample', path: CIVIC_PATH });

defineScene('overview-new-vehicle', {
  path: '/vehicles/new',
  async prepare({ page }) {
    await page.getByLabel('Name', { exact: true }).fill('The long-distance estate for the family');
    await page.getByLabel('Current odometer').fill('1250000');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
    await page.getByText('No records yet').waitFor();
  },
});

defineScene('overview-switcher', {
  dataset: 'sample',
  path: CIVIC_PATH,
  prepare: ({ page }) => page.getByRole('button', { name: /Switch vehicle|^Daily Civic$/ }).click(),
});

defineScene('overview-menu', {
  dataset: 'sample',
  path: CIVIC_PATH,
  prepare: ({ page }) => page.getByRole('button', { name: 'More actions' }).click(),
});

defineScene('vehicle-new', { path: '/vehicles/new' });

defineScene('vehicle-new-errors', {
  path: '/vehicles/new',
  async prepare({ page }) {
    await page.getByRole('radio', { name: 'Hybrid' }).click();
    await page.getByLabel('Year').fill('1890');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
  },
});

defineScene('vehicle-edit-unit', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/edit`,
  prepare: ({ page }) => page.getByRole('radio', { name: 'km' }).click(),
});

defineScene('vehicle-delete', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/edit`,
  prepare: ({ page }) => page.getByRole('button', { name: 'Delete vehicle' }).click(),
});

defineScene('odometer', { dataset: 'sample', path: `${CIVIC_PATH}/odometer` });

defineScene('odometer-edit', {
  dataset: 'sample',
  path: `${CIVIC_PATH}/odometer`,
  prepare: ({ page }) =>
    page
      .getByRole('button', { name: /^68,450/ })
      .last()
      .click(),
});
