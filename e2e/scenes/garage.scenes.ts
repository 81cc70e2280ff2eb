import { SAMPLE_VEHICLE_IDS } from '../../dev/datasets/sampleGarage';
import { defineScene } from '../support/scene';

const CIVIC_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;

defineScene('garage', { dataset: 'sample' });

defineScene('garage-empty', {});

defineScene('garage-fleet', { dataset: 'vans' });

defineScene('garage-fleet-no-results', {
  dataset: 'vans',
  prepare: ({ page }) => page.getByLabel('Search name, model or plate').fill('tractor'),
});

defineScene('garage-vehicle-picker', {
  dataset: 'sample',
  prepare: ({ page }) => page.getByRole('button', { name: 'Add record' }).click(),
});

defineScene('garage-fleet-vehicle-picker', {
  dataset: 'vans',
  prepare: ({ page }) => page.getByRole('button', { name: 'Add record' }).click(),
});

defineScene('garage-sold', {
  dataset: 'sample',
  path: CIVIC_PATH,
  async prepare({ page }) {
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('button', { name: 'Mark as sold' }).click();
    await page
      .getByRole('dialog', { name: /as sold\?/ })
      .getByRole('button', { name: 'Mark as sold' })
      .click();
    await page.getByRole('button', { name: 'Back' }).click();
  },
});

defineScene('fleet-odometers', { dataset: 'vans', path: '/odometers' });
