import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';

import type { Timestamp } from './model';

export interface Entitlement {
  isPro: boolean;
  /** End of the paid period, or null when PRO has no end date. */
  expiresAt: Timestamp | null;
}

export interface CachedEntitlement extends Entitlement {
  lastVerifiedAt: Timestamp;
}

/** How long PRO outlasts `expiresAt` while billing cannot be asked whether it was renewed. */
const RENEWAL_GRACE_DAYS = 14;

export function isProActive(entitlement: CachedEntitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  const { expiresAt, lastVerifiedAt } = entitlement;
  if (expiresAt === null) return true;
  const isExpiryVerified = !isBefore(lastVerifiedAt, expiresAt);
  return !isExpiryVerified && isBefore(now, addDays(expiresAt, RENEWAL_GRACE_DAYS));
}
