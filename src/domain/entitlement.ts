import type { Timestamp } from './model';

export interface Entitlement {
  isPro: boolean;
  /** End of the paid period, or null when PRO has no end date. */
  expiresAt: Timestamp | null;
}
