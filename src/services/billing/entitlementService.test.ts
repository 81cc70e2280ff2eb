import { describe, expect, it, vi } from 'vitest';

import { findCachedEntitlement } from '@/db/entitlementCache';
import type { Entitlement } from '@/domain/entitlement';

import {
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
  type FakeBillingState,
} from '../../../dev/fakes/fakeBilling';
import { signInTestUser } from '../../../dev/testing/testRuntime';
import { createTestServices } from '../../../dev/testing/testServices';
import { startRuntime } from '../runtime';

async function startAccount(billingState: Partial<FakeBillingState> = {}) {
  const services = createTestServices();
  services.billing.setState(billingState);
  const runtime = await startRuntime(services);
  const { entitlements, database } = await signInTestUser(runtime);
  const readIsPro = async () => (await database.read(findCachedEntitlement))?.isPro;
  await vi.waitUntil(async () => (await readIsPro()) !== undefined);
  return { services, runtime, entitlements, readIsPro };
}

describe('verification', () => {
  it('caches the entitlement when the account opens', async () => {
    const { readIsPro } = await startAccount({ entitlement: PRO_ENTITLEMENT });
    expect(await readIsPro()).toBe(true);
  });

  it('leaves the cache as it is while billing is unreachable', async () => {
    const { services, entitlements, readIsPro } = await startAccount({
      entitlement: PRO_ENTITLEMENT,
    });
    services.billing.setState({ entitlement: FREE_ENTITLEMENT, isReachable: false });

    await entitlements.verify();

    expect(await readIsPro()).toBe(true);
  });

  it('runs again on reconnection', async () => {
    const { services, readIsPro } = await startAccount();
    services.network.setOnline(false);
    services.billing.setState({ entitlement: PRO_ENTITLEMENT });

    services.network.setOnline(true);

    await expect.poll(readIsPro).toBe(true);
  });

  it('does not let a slow response undo a later purchase', async () => {
    const { services, entitlements, readIsPro } = await startAccount();
    let resolveEntitlement: (entitlement: Entitlement) => void = () => {};
    services.billing.getEntitlement = () =>
      new Promise((resolve) => (resolveEntitlement = resolve));
    const verification = entitlements.verify();

    await entitlements.purchase();
    resolveEntitlement(FREE_ENTITLEMENT);
    await verification;

    expect(await readIsPro()).toBe(true);
  });

  it('discards a response that arrives after sign-out', async () => {
    const { services, runtime, entitlements } = await startAccount();
    services.billing.setState({ latencyMs: 50 });
    const verification = entitlements.verify();

    await runtime.session.signOut();

    await expect(verification).resolves.toBeUndefined();
  });
});

describe('restore', () => {
  it('finds nothing to restore in an expired purchase', async () => {
    const restorableEntitlement = { isPro: true, expiresAt: '2027-01-10T00:00:00Z' };
    const { entitlements } = await startAccount({ restorableEntitlement });
    expect(await entitlements.restore()).toBe('nothingToRestore');
  });

  it('keeps PRO when billing is unreachable', async () => {
    const { services, entitlements, readIsPro } = await startAccount({
      entitlement: PRO_ENTITLEMENT,
    });
    services.billing.setState({ isReachable: false });

    expect(await entitlements.restore()).toBe('unreachable');
    expect(await readIsPro()).toBe(true);
  });
});
