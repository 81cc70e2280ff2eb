import type { Runtime } from '../runtime';

/** Syncs first, so that a service logged on another phone counts. The check runs even if that fails. */
export async function runDailyTask({ session, reminders }: Runtime): Promise<void> {
  const state = session.store.getState();
  try {
    if (state.status === 'signedIn') await state.account.sync.runSync();
  } finally {
    await reminders.runCheck();
  }
}
