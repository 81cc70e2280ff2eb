import { type Context, Hono } from 'hono';
import { z } from 'zod';

import type { components } from '@/services/api/generated/schema';

import { type AccountStore, serializeUser, type StandInAccount } from './accountStore';
import type { CredentialChecker } from './credentialChecker';
import { readJsonBody, StandInError } from './standInError';

type Schemas = components['schemas'];

const MIN_PASSWORD_LENGTH = 8;
/** A sample of Django's list. */
const COMMON_PASSWORDS = ['12345678', '123456789', 'password', 'password1', 'password123'];

const profileSchema = z
  .object({
    displayName: z.string().trim().max(80),
    phoneNumber: z.string().trim().max(32),
    homeRegion: z.string().trim().max(80),
  })
  .partial();
const confirmationSchema = z.object({ currentPassword: z.string(), code: z.string() }).partial();
const passwordChangeSchema = confirmationSchema.extend({ newPassword: z.string().min(1) });

function validateNewPassword(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) throw new StandInError('password_too_short');
  if (COMMON_PASSWORDS.includes(password.toLowerCase()))
    throw new StandInError('password_too_common');
}

export function createAccountRoutes(accounts: AccountStore, credentials: CredentialChecker): Hono {
  const getSession = (context: Context) =>
    accounts.authenticate(context.req.header('Authorization'));

  function checkConfirmation(
    account: StandInAccount,
    { currentPassword, code }: z.infer<typeof confirmationSchema>,
  ): void {
    const { email } = account.profile;
    if (code !== undefined) credentials.consumeCode(email, code);
    else if (currentPassword !== undefined)
      credentials.checkPassword(email, account, currentPassword);
    else throw new StandInError('confirmation_required');
  }

  return new Hono()
    .get('/', (context) => context.json(serializeUser(getSession(context).account)))
    .patch('/', async (context) => {
      const { account } = getSession(context);
      Object.assign(account.profile, await readJsonBody(context, profileSchema));
      return context.json(serializeUser(account));
    })
    .delete('/', async (context) => {
      const { account } = getSession(context);
      checkConfirmation(account, await readJsonBody(context, confirmationSchema));
      accounts.deleteAccount(account);
      return context.body(null, 204);
    })
    .put('/password', async (context) => {
      const session = getSession(context);
      const { newPassword, ...confirmation } = await readJsonBody(context, passwordChangeSchema);
      validateNewPassword(newPassword);
      const isReset = accounts.canResetPassword(session) && Object.keys(confirmation).length === 0;
      if (!isReset) checkConfirmation(session.account, confirmation);
      session.account.password = newPassword;
      session.hasUnusedCodeSignIn = false;
      accounts.revokeSessions(accounts.listOtherSessions(session));
      return context.body(null, 204);
    })
    .get('/entitlement', (context) => {
      const { isPro, expiresAt } = getSession(context).account.entitlement;
      return context.json<Schemas['Entitlement']>({ pro: isPro, expiresAt });
    })
    .get('/sessions', (context) => {
      const currentSession = getSession(context);
      const sessions = [currentSession, ...accounts.listOtherSessions(currentSession).reverse()];
      return context.json<Schemas['Session'][]>(
        sessions.map(({ id, deviceName, createdAt }) => ({
          id,
          deviceName,
          isCurrent: id === currentSession.id,
          createdAt,
          lastUsedAt: createdAt,
        })),
      );
    })
    .delete('/sessions/:sessionId', (context) => {
      const sessions = accounts
        .listSessions(getSession(context).account)
        .filter(({ id }) => id === context.req.param('sessionId'));
      if (sessions.length === 0) throw new StandInError('not_found');
      accounts.revokeSessions(sessions);
      return context.body(null, 204);
    });
}
