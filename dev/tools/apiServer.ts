import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { SignInResult } from '@/services/api/apiTypes';

/** A running Django server or stand-in, as seen by a test. */
export interface ApiServer extends AsyncDisposable {
  url: string;
  /** Waits for an unused code that was sent to `email`. */
  receiveCode(email: string): Promise<string>;
}

export function createUniqueEmail(): string {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates the account if `email` is new. */
export async function signInByCode(
  server: ApiServer,
  email = createUniqueEmail(),
): Promise<SignInResult> {
  await axios.post(`${server.url}/auth/code/request`, { email });
  const code = await server.receiveCode(email);
  return (await axios.post(`${server.url}/auth/code/verify`, { email, code })).data;
}

export async function signInByPassword(
  server: ApiServer,
  { email, password }: { email: string; password: string },
): Promise<SignInResult> {
  return (await axios.post(`${server.url}/auth/password`, { email, password })).data;
}
