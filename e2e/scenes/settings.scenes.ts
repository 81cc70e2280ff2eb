import { pressButton } from '../support/controls';
import { defineScene } from '../support/scene';

defineScene('settings', { dataset: 'sample', path: '/settings' });

defineScene('settings-unit', {
  path: '/settings',
  prepare: ({ page }) => pressButton(page, /^Distance unit/),
});

defineScene('settings-currency', { path: '/settings/currency' });

defineScene('settings-currency-no-results', {
  path: '/settings/currency',
  prepare: ({ page }) => page.getByRole('searchbox').fill('doubloon'),
});

defineScene('settings-currency-confirmation', {
  path: '/settings/currency',
  async prepare({ page }) {
    await page.getByRole('searchbox').fill('euro');
    await page.getByRole('radio', { name: 'EUR' }).click();
  },
});

for (const name of ['about', 'privacy', 'terms', 'support', 'licenses']) {
  defineScene(name, { path: `/${name}` });
}

defineScene('licenses-text', {
  path: '/licenses',
  prepare: ({ page }) => pressButton(page, '@expo/vector-icons'),
});

defineScene('not-found', { path: '/no-such-screen' });

// `Intl.NumberFormat` throws for this currency while the screen renders.
defineScene('load-error', {
  dataset: 'sample',
  async prepare({ app, page }) {
    await page.evaluate(() => devControls.getAccount().database.close());
    await app.navigate('/history');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
});

defineScene('error', {
  dataset: { vehicles: [], records: [], readings: [], currency: '???' },
  path: '/settings/currency',
  prepare: ({ page }) => pressButton(page, 'Show technical details'),
  isErrorPage: true,
});
