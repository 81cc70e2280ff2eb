import type { ApiClient } from './apiClient';
import type { SignInResult } from './apiTypes';

export async function requestCode(
  api: ApiClient,
  body: { email: string; language: string },
): Promise<void> {
  await api.post('/auth/code/request', body);
}

export async function verifyCode(
  api: ApiClient,
  body: { email: string; code: string; deviceName: string },
): Promise<SignInResult> {
  return (await api.post<SignInResult>('/auth/code/verify', body)).data;
}

export async function verifyPassword(
  api: ApiClient,
  body: { email: string; password: string; deviceName: string },
): Promise<SignInResult> {
  return (await api.post<SignInResult>('/auth/password', body)).data;
}

/** Sets the password with the session that a code has just started, which needs no second code. */
export async function resetPassword(
  api: ApiClient,
  { accessToken }: SignInResult,
  newPassword: string,
): Promise<void> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  await api.put('/account/password', { newPassword }, { headers });
}
