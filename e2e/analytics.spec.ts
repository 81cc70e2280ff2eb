import type { Locator } from '@playwright/test';

import { SAMPLE_VEHICLE_IDS } from '../dev/datasets/sampleGarage';
import { FREE_ENTITLEMENT } from '../dev/fakes/fakeBilling';
import { buildRecord, buildVehicle } from '../dev/testing/builders';
import { expect, test } from './support/flowTest';

const ANALYTICS_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}/analytics`;

async function tapAtFraction(chart: Locator, fraction: number): Promise<void> {
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.click({ position: { x: width * fraction, y: 60 } });
}

test('acceptance 9: the charts replace the paywall after a purchase', async ({ app, page }) => {
  const chart = page.getByRole('slider', { name: 'Cumulative cost' });
  const purchaseButton = page.getByRole('button', { name: /Get PRO/ });
  await app.signIn();
  await app.loadDataset('sample');

  await page.getByText('Daily Civic').click();
  await page.getByRole('button', { name: /Analytics/ }).click();
  await expect(purchaseButton).toBeVisible();
  await expect(chart).toBeHidden();

  await purchaseButton.click();
  await expect(chart.locator('svg')).toBeVisible();

  await test.step('PRO holds after a restart while billing is unreachable', async () => {
    await app.setDevState({ billing: { isReachable: false } });
    await app.open(ANALYTICS_PATH);
    await expect(chart).toBeVisible();
  });

  await test.step('a lapse gates the links and keeps the data', async () => {
    await app.setDevState({ billing: { isReachable: true, entitlement: FREE_ENTITLEMENT } });
    for (const path of [ANALYTICS_PATH, '/compare']) {
      await app.open(path);
      await expect(purchaseButton).toBeVisible();
    }
    await purchaseButton.click();
    await expect(page.getByRole('button', { name: /^Daily Civic, .*Spend/ })).toBeVisible();
  });
});

test('a tap on a bar shows its figure, and a second tap opens its records', async ({
  app,
  page,
}) => {
  const vehicle = buildVehicle();
  await app.signIn();
  await app.loadDataset({
    vehicles: [vehicle],
    records: [
      buildRecord(vehicle.id, { date: '2020-01-15', totalMinor: 120_00, notes: 'Wiper motor' }),
      buildRecord(vehicle.id, { date: '2024-06-01', totalMinor: 80_00, notes: 'Mirror glass' }),
    ],
    readings: [],
  });
  await app.navigate(`/vehicles/${vehicle.id}/statistics`);
  await page.getByRole('radio', { name: 'All time' }).click();
  const chart = page.getByRole('slider', { name: 'Spend by year' });

  await tapAtFraction(chart, 0.1);
  await expect(chart).toHaveAttribute('aria-valuetext', '2020, $120.00, 1 record');

  await tapAtFraction(chart, 0.1);
  await expect(page.getByText('Wiper motor')).toBeVisible();
  await expect(page.getByText('Mirror glass')).toBeHidden();
});
