import { expect, test } from './support/flowTest';

test('the session and the data survive a reload while the server is unreachable', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.loadDataset('sample');

  await app.setServerReachable(false);
  await app.open();

  await expect(page.getByText('Daily Civic')).toBeVisible();
});
