import type { Timestamp } from '@/domain/model';

import type { FakeBillingState } from '../fakes/fakeBilling';

/** The settable state of the stand-ins. It lasts until the app reloads. */
export interface DevState {
  /** Merged into the fake billing's state whenever it is replaced. */
  billing: Partial<FakeBillingState>;
  /** False reports no connection and fails every API request, as in airplane mode. */
  isOnline: boolean;
  /** False for the stand-in server, which has no sync. Read once, at launch. */
  isSyncSupported: boolean;
  /** Null is the system time. */
  now: Timestamp | null;
}

export const DEFAULT_DEV_STATE: DevState = {
  billing: {},
  isOnline: true,
  isSyncSupported: process.env.EXPO_PUBLIC_DEV_SERVER !== 'stand-in',
  now: null,
};
