import { findCachedEntitlement, saveVerifiedEntitlement } from '@/db/entitlementCache';
import { isProActive, type Entitlement } from '@/domain/entitlement';

import { runOnAbort, type AccountScope } from '../account/accountScope';
import type { Billing, Offer, PurchaseResult } from './billing';

export type BillingOutcome =
  PurchaseResult['status'] | 'restored' | 'nothingToRestore' | 'unreachable';

/** Asks billing and caches its responses. An unreachable billing leaves the cache as it is. */
export interface EntitlementService {
  getOffer(): Promise<Offer | null>;
  verify(): Promise<void>;
  purchase(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
}

function createEntitlementService(scope: AccountScope, billing: Billing): EntitlementService {
  const { database, signal, services } = scope;
  let lastSequence = 0;
  let savedSequence = 0;

  /** Ignores a response that was requested before the cached one, such as before a purchase. */
  async function saveEntitlement(entitlement: Entitlement, sequence: number): Promise<void> {
    if (sequence < savedSequence) return;
    savedSequence = sequence;
    await database.write((transaction) => saveVerifiedEntitlement(transaction, entitlement));
  }

  /** Resolves to null when billing is unreachable, or when the account closed in the meantime. */
  async function awaitResponse<Result>(request: Promise<Result>): Promise<Result | null> {
    const response = await request.catch(() => null);
    return signal.aborted ? null : response;
  }

  return {
    getOffer: () => billing.getOffer(),

    async verify() {
      const sequence = ++lastSequence;
      const entitlement = await awaitResponse(billing.getEntitlement());
      if (entitlement) await saveEntitlement(entitlement, sequence);
    },

    async purchase() {
      const result = await awaitResponse(billing.purchase());
      if (result?.status === 'purchased') await saveEntitlement(result.entitlement, ++lastSequence);
      return result?.status ?? 'unreachable';
    },

    async restore() {
      const entitlement = await awaitResponse(billing.restore());
      if (entitlement === null) return 'unreachable';
      await saveEntitlement(entitlement, ++lastSequence);
      const cachedEntitlement = await database.read(findCachedEntitlement);
      const isPro = isProActive(cachedEntitlement, services.clock.getNow());
      return isPro ? 'restored' : 'nothingToRestore';
    },
  };
}

/** Verifies the entitlement now, on each return to the foreground and on each reconnection. */
export function startEntitlementService(scope: AccountScope, billing: Billing): EntitlementService {
  const service = createEntitlementService(scope, billing);
  const { lifecycle, network } = scope.services;
  runOnAbort(
    scope.signal,
    lifecycle.subscribeToForeground(() => void service.verify()),
    network.subscribe((isOnline) => {
      if (isOnline) void service.verify();
    }),
  );
  void service.verify();
  return service;
}
