import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findCurrency } from '@/db/preferences';

import { fillField, pressControl } from '../../dev/testing/controls';
import { failWrites } from '../../dev/testing/databaseFaults';
import { launchTestApp, startTestApp, type TestApp } from '../../dev/testing/testApp';

async function openSettings(): Promise<TestApp> {
  const app = await startTestApp();
  await app.render('/settings');
  return app;
}

describe('currency', () => {
  async function selectYen(): Promise<void> {
    await pressControl(/Currency/);
    await fillField('Name, code or country', 'japan');
    await pressControl(/JPY/, 'radio');
  }

  it('says that nothing is converted, then stores the choice', async () => {
    const app = await openSettings();
    await selectYen();
    expect(screen.getByText(/Nothing is converted.*\$120\.00 will read ¥120,/)).toBeOnTheScreen();

    await pressControl('Switch currency');

    expect(await app.database.read(findCurrency)).toBe('JPY');
    expect(screen.getByRole('button', { name: /Currency/ })).toHaveTextContent(/JPY/);
  });

  it('reports a failed save and keeps the currency', async () => {
    const app = await openSettings();
    await failWrites(app.database, 'preferences');
    await selectYen();

    await pressControl('Switch currency');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(app.account.currency.getState()).toBe('USD');
  });
});

describe('preferences', () => {
  it.each([
    [/Distance unit/, 'Kilometers', { distanceUnit: 'km' }],
    [/Theme/, 'Dark', { theme: 'dark' }],
  ])('keeps %s at %s after a restart', async (rowName, optionName, expectedSettings) => {
    const { services } = await openSettings();
    await pressControl(rowName);
    await pressControl(optionName, 'radio');

    const restartedApp = await launchTestApp(services);

    expect(restartedApp.runtime.settings.getState()).toMatchObject(expectedSettings);
  });

  it('switches the language at once', async () => {
    await openSettings();

    await pressControl(/Language/);
    await pressControl('Deutsch', 'radio');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});

describe('help and legal pages', () => {
  it.each([
    ['/privacy', 'In your backup'],
    ['/terms', 'Guidance is not an inspection'],
    ['/support', 'My code has not arrived'],
    ['/about', 'Version 1.2.3'],
  ])('opens %s without an account', async (url, expectedText) => {
    const app = await launchTestApp();

    await app.render(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the license of a package', async () => {
    await openSettings();
    await pressControl('About');
    await pressControl('Open-source licenses');

    await pressControl('@expo/vector-icons');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('names the support address when no mail app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
    await openSettings();
    await pressControl('Support');

    await pressControl(/E-mail support/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:support@example.com?subject=Odoledger%201.2.3',
    );
    expect(screen.getByText(/Write to support@example.com/)).toBeOnTheScreen();
  });
});
