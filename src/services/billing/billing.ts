import type { Entitlement } from '@/domain/entitlement';

export interface Offer {
  /** The price as the store formats it, in the store's currency rather than the account's. */
  formattedPrice: string;
  renewalPeriod: 'month' | 'year';
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'refused' | 'unavailable' };

/** The source of one account's PRO entitlement. Every method rejects when it is unreachable. */
export interface Billing {
  /** Resolves to null when PRO cannot be bought in this build. */
  getOffer(): Promise<Offer | null>;
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<PurchaseResult>;
  /** Looks for an earlier purchase and resolves to the entitlement that results. */
  restore(): Promise<Entitlement>;
}
