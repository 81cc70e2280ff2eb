import type { Runtime } from '../runtime';

/**
 * Syncs first, so that a service logged on another phone counts, and checks even if that fails.
 * Photo uploads come last, because the system may end the task before they finish.
 */
export async function runDailyTask({ session, reminders }: Runtime): Promise<void> {
  const state = session.store.getState();
  const account = state.status === 'signedIn' ? state.account : null;
  try {
    await account?.sync.runSync();
  } finally {
    await reminders.runCheck();
  }
  await account?.photos.runQueue();
}
