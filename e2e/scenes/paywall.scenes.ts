import { defineScene } from '../support/scene';

const path = '/paywall';

defineScene('paywall', { path });
defineScene('paywall-loading', { path, devState: { billing: { latencyMs: 600_000 } } });
defineScene('paywall-unavailable', { path, devState: { billing: { offer: null } } });
defineScene('paywall-unreachable', { path, devState: { billing: { isReachable: false } } });
defineScene('paywall-refused', {
  path,
  devState: { billing: { purchaseStatus: 'refused' } },
  prepare: ({ page }) => page.getByRole('button', { name: /Get PRO/ }).click(),
});
defineScene('paywall-nothing-to-restore', {
  path,
  prepare: ({ page }) => page.getByRole('button', { name: 'Restore purchase' }).click(),
});
defineScene('paywall-active', {
  path,
  devState: { billing: { entitlement: { isPro: true, expiresAt: '2028-01-11T18:00:00Z' } } },
});
