import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createServerBilling } from '@/services/billing/serverBilling';

import { seedRecord, seedVehicle } from '../../dev/testing/builders';
import {
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
  type FakeBillingState,
} from '../../dev/fakes/fakeBilling';
import { launchTestApp, startTestApp } from '../../dev/testing/testApp';
import { stopRuntime } from '../../dev/testing/testRuntime';

const PURCHASE_LABEL = 'Get PRO for $19.99 a year';
const CHART_LABEL = 'Cumulative cost';

async function openAnalytics(billingState: Partial<FakeBillingState> = {}) {
  const app = await startTestApp();
  app.services.billing.setState(billingState);
  const { id } = await seedVehicle(app.database);
  await seedRecord(app.database, id, { totalMinor: 200_00 });
  const url = `/vehicles/${id}/analytics`;
  const { unmount } = await app.render(url);
  return { app, url, unmount };
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function findChart() {
  return screen.findByRole('adjustable', { name: CHART_LABEL });
}

describe('purchase', () => {
  it('acceptance 9: Analytics shows the paywall without PRO, and the charts after a purchase', async () => {
    await openAnalytics();
    expect(await screen.findByText('Odoledger PRO')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();

    await pressButton(PURCHASE_LABEL);

    expect(await findChart()).toHaveAccessibilityValue({ text: '$200.00, Through Jan 11, 2027' });
    expect(screen.queryByText(PURCHASE_LABEL)).toBeNull();
  });

  it('takes the price and the period from the offer', async () => {
    await openAnalytics({ offer: { formattedPrice: '2,49 €', renewalPeriod: 'month' } });

    expect(await screen.findByText('Get PRO for 2,49 € a month')).toBeOnTheScreen();
    expect(screen.getByText(/Renews every month at 2,49 €/)).toBeOnTheScreen();
  });

  it.each<[FakeBillingState['purchaseStatus'], RegExp]>([
    ['cancelled', /was canceled/],
    ['refused', /was declined/],
    ['unavailable', /cannot be bought in this version/],
  ])('stays locked and says why when the purchase is %s', async (purchaseStatus, message) => {
    await openAnalytics({ purchaseStatus });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('says so when billing becomes unreachable before the purchase', async () => {
    const { app } = await openAnalytics();
    await screen.findByText(PURCHASE_LABEL);
    app.services.billing.setState({ isReachable: false });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(/Billing cannot be reached/)).toBeOnTheScreen();
  });

  it('reports a slow purchase after 10 seconds, and still completes it', async () => {
    const { app } = await openAnalytics();
    await screen.findByText(PURCHASE_LABEL);
    app.services.billing.setState({ latencyMs: 30_000 });
    await pressButton(PURCHASE_LABEL);
    await screen.findByRole('button', { name: PURCHASE_LABEL, busy: true });

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(await findChart()).toBeOnTheScreen();
  });

  it('loads the offer on a retry after billing was unreachable', async () => {
    const { app } = await openAnalytics({ isReachable: false });
    await screen.findByText(/Billing cannot be reached/);
    app.services.billing.setState({ isReachable: true });

    await pressButton('Try again');

    expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
  });

  it('links to Support with the production billing, which sells nothing', async () => {
    const app = await startTestApp({ createBilling: createServerBilling });
    const { getPathname } = await app.render('/paywall');

    await pressButton('Contact Support');

    expect(getPathname()).toBe('/support');
  });

  it.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('links to %s', async (name, expected) => {
    const { getPathname } = await (await startTestApp()).render('/paywall');

    fireEvent.press(await screen.findByRole('link', { name }));

    expect(getPathname()).toBe(expected);
  });
});

describe('restore', () => {
  it('unlocks Analytics with an earlier purchase', async () => {
    await openAnalytics({ restorableEntitlement: PRO_ENTITLEMENT });

    await pressButton('Restore purchase');

    expect(await findChart()).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openAnalytics();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/No active PRO purchase was found/)).toBeOnTheScreen();
  });

  it('is in Settings too, which then shows the expiry', async () => {
    const app = await startTestApp();
    const restorableEntitlement = { isPro: true, expiresAt: '2027-06-15T12:00:00Z' };
    app.services.billing.setState({ restorableEntitlement });
    await app.render('/settings');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Active until Jun 15, 2027')).toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  it('holds after a restart while billing is unreachable', async () => {
    const { app, url, unmount } = await openAnalytics({ entitlement: PRO_ENTITLEMENT });
    await findChart();
    unmount();
    await stopRuntime(app.runtime);
    app.services.billing.setState({ isReachable: false });

    await (await launchTestApp(app.services)).render(url);

    expect(await findChart()).toBeOnTheScreen();
  });

  it('hides Analytics on a lapse, and shows the same figures after a new purchase', async () => {
    const { app } = await openAnalytics({ entitlement: PRO_ENTITLEMENT });
    await findChart();

    app.services.billing.setState({ entitlement: FREE_ENTITLEMENT });
    act(() => app.services.lifecycle.enterForeground());
    await screen.findByText(PURCHASE_LABEL);
    expect(screen.queryByRole('adjustable')).toBeNull();

    await pressButton(PURCHASE_LABEL);
    expect(await findChart()).toHaveAccessibilityValue({ text: /\$200\.00/ });
  });

  it('gates a link to Compare after a lapse', async () => {
    const app = await startTestApp();
    await app.account.entitlements.purchase();
    app.services.billing.setState({ entitlement: FREE_ENTITLEMENT });

    await app.render('/compare');

    expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
  });
});
