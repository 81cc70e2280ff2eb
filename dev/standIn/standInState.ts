import type { ErrorBody } from '@/services/api/apiTypes';

/** How the stand-in server misbehaves. */
export interface StandInState {
  /** Answers with this error: `server_error` fails, and `session_ended` refuses with a 401. */
  errorCode: ErrorBody['code'] | null;
  delayMs: number;
  /** Limits `errorCode` and `delayMs` to the paths that start with it. */
  pathPrefix: string;
}

export const DEFAULT_STAND_IN_STATE: StandInState = {
  errorCode: null,
  delayMs: 0,
  pathPrefix: '/',
};

/** A PATCH with a partial `StandInState` changes the state of a running stand-in. */
export const STAND_IN_STATE_PATH = '/dev/state';
