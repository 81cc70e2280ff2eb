import { describe, expect, it } from 'vitest';

import { signInTestUser, TEST_EMAIL } from '../../../dev/testing/testRuntime';
import { createTestServices } from '../../../dev/testing/testServices';
import { startRuntime } from '../runtime';
import { createServerBilling } from './serverBilling';

async function startServerBilling() {
  const services = createTestServices();
  const { api } = await signInTestUser(await startRuntime(services));
  return { services, billing: createServerBilling(api) };
}

describe('createServerBilling', () => {
  it('reports a new account as free', async () => {
    const { billing } = await startServerBilling();
    expect(await billing.getEntitlement()).toEqual({ isPro: false, expiresAt: null });
  });

  it('restores the entitlement that the operator granted', async () => {
    const { services, billing } = await startServerBilling();
    const expiresAt = '2028-01-01T00:00:00Z';
    services.server.accounts.getOrCreateAccount(TEST_EMAIL).entitlement = {
      isPro: true,
      expiresAt,
    };

    expect(await billing.restore()).toEqual({ isPro: true, expiresAt });
  });

  it('has no offer and sells nothing', async () => {
    const { billing } = await startServerBilling();
    expect(await billing.getOffer()).toBeNull();
    expect(await billing.purchase()).toEqual({ status: 'unavailable' });
  });

  it('rejects while the server is unreachable', async () => {
    const { services, billing } = await startServerBilling();
    services.network.setOnline(false);
    await expect(billing.getEntitlement()).rejects.toThrow();
  });
});
