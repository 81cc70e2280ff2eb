import type { ApiClient } from './apiClient';
import type { ApiSchemas, User } from './apiTypes';

export type Profile = Pick<User, 'displayName' | 'phoneNumber' | 'homeRegion'>;

/** Proof of identity for a sensitive change: the current password or a fresh code. */
export type Confirmation = ApiSchemas['ConfirmationRequest'];

export type DeviceSession = ApiSchemas['Session'];

export async function fetchUser(api: ApiClient): Promise<User> {
  return (await api.get<User>('/account')).data;
}

export async function updateProfile(api: ApiClient, changes: Partial<Profile>): Promise<User> {
  return (await api.patch<User>('/account', changes)).data;
}

export async function changePassword(
  api: ApiClient,
  body: Confirmation & { newPassword: string },
): Promise<void> {
  await api.put('/account/password', body);
}

export async function deleteAccount(api: ApiClient, confirmation: Confirmation): Promise<void> {
  await api.delete('/account', { data: confirmation });
}

export async function listSessions(api: ApiClient): Promise<DeviceSession[]> {
  return (await api.get<DeviceSession[]>('/account/sessions')).data;
}

export async function revokeSession(api: ApiClient, sessionId: string): Promise<void> {
  await api.delete(`/account/sessions/${sessionId}`);
}
