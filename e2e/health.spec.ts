import { createSampleGarage, SAMPLE_VEHICLE_IDS } from '../dev/datasets/sampleGarage';
import { toCalendarDate } from '../src/domain/calendarDate';
import { expect, test } from './support/flowTest';

const CIVIC_PATH = `/vehicles/${SAMPLE_VEHICLE_IDS.civic}`;

test('an interval from the manual changes the status and reaches a second phone', async ({
  app,
  page,
  secondApp,
}) => {
  const email = await app.signIn();
  await app.loadDataset('sample');
  await app.navigate(`${CIVIC_PATH}/health`);

  await page.getByRole('button', { name: /^Oil, Overdue/ }).click();
  await page.getByRole('textbox', { name: 'Distance' }).fill('10,000');
  await page.getByRole('checkbox', { name: /From my manual/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Manufacturer schedule')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Oil, OK, 3,450/ })).toBeVisible();

  await secondApp.signIn(email);
  await secondApp.navigate(`${CIVIC_PATH}/health`);
  await expect(secondApp.page.getByRole('button', { name: /^Oil, OK, 3,450/ })).toBeVisible();
});

test('the first setup and a custom item put a vehicle on the due list', async ({ app, page }) => {
  await app.signIn();
  await app.loadDataset({ ...createSampleGarage(toCalendarDate(new Date())), records: [] });
  await app.navigate(CIVIC_PATH);

  await page.getByRole('button', { name: /Set up 8 items/ }).click();
  await page.getByRole('button', { name: 'Still original: Suspension' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/18,740\smi over/)).toBeVisible();

  await app.navigate(`${CIVIC_PATH}/items/new`);
  await page.getByRole('radio', { name: 'Inspection' }).click();
  await page.getByRole('textbox', { name: /Next due date/ }).fill('01/01/2020');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();

  await app.navigate('/due');
  await expect(
    page.getByRole('button', { name: 'Log it: Daily Civic · Suspension' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Log it: Daily Civic · Inspection' }),
  ).toBeVisible();
});
