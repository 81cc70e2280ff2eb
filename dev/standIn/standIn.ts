import { delay, noop } from 'es-toolkit';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import testLogins from '../testLogins.json';
import { createAccountRoutes } from './accountRoutes';
import { AccountStore } from './accountStore';
import { createAuthRoutes } from './authRoutes';
import { CredentialChecker } from './credentialChecker';
import { createPhotoRoutes } from './photoRoutes';
import { StandInError } from './standInError';
import { DEFAULT_STAND_IN_STATE, STAND_IN_STATE_PATH, type StandInState } from './standInState';

/** An in-memory version of the API without `/sync`, which answers 404. */
export interface StandIn {
  fetch(request: Request): Promise<Response>;
  accounts: AccountStore;
  /** Each request so far, as `METHOD /path`. */
  requestLog: string[];
  /** Throws if `email` has no unused code. */
  getLastCode(email: string): string;
  setState(changes: Partial<StandInState>): void;
  /** Creates the accounts of dev/testLogins.json. */
  addTestLogins(): void;
}

export interface StandInOptions {
  getNow?: () => Date;
  onCodeSent?: (email: string, code: string) => void;
}

export function createStandIn({
  getNow = () => new Date(),
  onCodeSent = noop,
}: StandInOptions = {}): StandIn {
  const state = { ...DEFAULT_STAND_IN_STATE };
  const accounts = new AccountStore(getNow);
  const credentials = new CredentialChecker(getNow, onCodeSent);
  const requestLog: string[] = [];

  const app = new Hono()
    .use(cors())
    .patch(STAND_IN_STATE_PATH, async (context) =>
      context.json(Object.assign(state, await context.req.json())),
    )
    .use(async ({ req }, next) => {
      requestLog.push(`${req.method} ${req.path}`);
      if (req.path.startsWith(state.pathPrefix)) {
        if (state.delayMs > 0) await delay(state.delayMs, { signal: req.raw.signal }).catch(noop);
        if (state.errorCode) throw new StandInError(state.errorCode);
      }
      await next();
    })
    .get('/health', (context) => context.json({ status: 'ok' }))
    .route('/auth', createAuthRoutes(accounts, credentials))
    .route('/account', createAccountRoutes(accounts, credentials))
    .route('/photos', createPhotoRoutes(accounts))
    .notFound((context) => new StandInError('not_found').createResponse(context))
    .onError((error, context) => {
      if (error instanceof StandInError) return error.createResponse(context);
      throw error;
    });

  return {
    fetch: async (request) => app.fetch(request),
    accounts,
    requestLog,
    getLastCode: (email) => credentials.getLastCode(email),
    setState: (changes) => void Object.assign(state, changes),
    addTestLogins() {
      for (const { email, password, isPro } of Object.values(testLogins)) {
        Object.assign(accounts.getOrCreateAccount(email), {
          password,
          entitlement: { isPro, expiresAt: null },
        });
      }
    },
  };
}
