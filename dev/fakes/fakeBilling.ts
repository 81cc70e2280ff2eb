import { addYears } from 'date-fns';
import { delay } from 'es-toolkit';

import type { Entitlement } from '@/domain/entitlement';
import type { Billing, Offer, PurchaseResult } from '@/services/billing/billing';

export interface FakeBillingState {
  entitlement: Entitlement;
  /** An earlier purchase that only `restore` finds. */
  restorableEntitlement: Entitlement | null;
  offer: Offer | null;
  purchaseStatus: PurchaseResult['status'];
  isReachable: boolean;
  latencyMs: number;
}

export interface FakeBilling extends Billing {
  setState(changes: Partial<FakeBillingState>): void;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null };
export const PRO_ENTITLEMENT: Entitlement = { isPro: true, expiresAt: null };

const DEFAULT_STATE: FakeBillingState = {
  entitlement: FREE_ENTITLEMENT,
  restorableEntitlement: null,
  offer: { formattedPrice: '$19.99', renewalPeriod: 'year' },
  purchaseStatus: 'purchased',
  isReachable: true,
  latencyMs: 0,
};

export function createFakeBilling(
  initialState: Partial<FakeBillingState> = {},
  getNow: () => Date = () => new Date(),
): FakeBilling {
  const state = { ...DEFAULT_STATE, ...initialState };

  async function simulateRoundTrip(): Promise<void> {
    if (state.latencyMs > 0) await delay(state.latencyMs);
    if (!state.isReachable) throw new Error('Fake billing has isReachable set to false.');
  }

  return {
    setState(changes) {
      Object.assign(state, changes);
    },
    async getOffer() {
      await simulateRoundTrip();
      return state.offer;
    },
    async getEntitlement() {
      await simulateRoundTrip();
      return state.entitlement;
    },
    async purchase() {
      await simulateRoundTrip();
      if (state.purchaseStatus !== 'purchased') return { status: state.purchaseStatus };
      state.entitlement = { isPro: true, expiresAt: addYears(getNow(), 1).toISOString() };
      return { status: 'purchased', entitlement: state.entitlement };
    },
    async restore() {
      await simulateRoundTrip();
      state.entitlement = state.restorableEntitlement ?? state.entitlement;
      return state.entitlement;
    },
  };
}
