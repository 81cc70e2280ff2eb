import { Hono } from 'hono';
import { z } from 'zod';

import type { AccountStore } from './accountStore';
import type { CredentialChecker } from './credentialChecker';
import { readJsonBody } from './standInError';

const addressSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });
const signInSchema = addressSchema.extend({ deviceName: z.string().optional() });
const codeSignInSchema = signInSchema.extend({ code: z.string().regex(/^\d{6}$/) });
const passwordSignInSchema = signInSchema.extend({ password: z.string().min(1) });
const refreshTokenSchema = z.object({ refreshToken: z.string().min(1) });

export function createAuthRoutes(accounts: AccountStore, credentials: CredentialChecker): Hono {
  return new Hono()
    .post('/code/request', async (context) => {
      const { email } = await readJsonBody(context, addressSchema);
      credentials.sendCode(email);
      return context.body(null, 204);
    })
    .post('/code/verify', async (context) => {
      const { email, code, deviceName } = await readJsonBody(context, codeSignInSchema);
      credentials.consumeCode(email, code);
      return context.json(accounts.createSession(email, { deviceName, hasUnusedCodeSignIn: true }));
    })
    .post('/password', async (context) => {
      const { email, password, deviceName } = await readJsonBody(context, passwordSignInSchema);
      credentials.checkPassword(email, accounts.findAccount(email), password);
      return context.json(accounts.createSession(email, { deviceName }));
    })
    .post('/refresh', async (context) => {
      const { refreshToken } = await readJsonBody(context, refreshTokenSchema);
      return context.json(accounts.refreshSession(refreshToken));
    })
    .post('/sign-out', async (context) => {
      const { refreshToken } = await readJsonBody(context, refreshTokenSchema);
      accounts.signOut(refreshToken);
      return context.body(null, 204);
    });
}
