import type { Timestamp } from '@/domain/model';

import type { FakeBillingState } from '../fakes/fakeBilling';

/** The settable state of the stand-ins. It lasts until the app reloads. */
export interface DevState {
  /** Merged into the fake billing's state whenever it is replaced. */
  billing: Partial<FakeBillingState>;
  /** False reports no connection and fails every API request, as in airplane mode. */
  isOnline: boolean;
  /** Null is the system time. */
  now: Timestamp | null;
}

export const DEFAULT_DEV_STATE: DevState = { billing: {}, isOnline: true, now: null };
