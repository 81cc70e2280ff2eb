import type { AppServices } from './appServices';
import { restoreSession, type Session } from './auth/session';
import { type ReminderService, startReminderService } from './reminders/reminderService';
import { loadSettings, type SettingsStore } from './settings/settings';

/** The started app without its screens. The screens and the background task share one. */
export interface Runtime {
  services: AppServices;
  settings: SettingsStore;
  session: Session;
  reminders: ReminderService;
}

export async function startRuntime(services: AppServices): Promise<Runtime> {
  const settings = await loadSettings(services.keyValueStore, services.region);
  const session = await restoreSession(services, settings);
  const reminders = startReminderService(services, settings, session);
  return { services, settings, session, reminders };
}

/** Returns a function that starts the runtime once, and again only after a failed start. */
export function createRuntimeLoader(services: AppServices): () => Promise<Runtime> {
  let runtime: Promise<Runtime> | null = null;
  return () => {
    runtime ??= startRuntime(services).catch((error: unknown) => {
      runtime = null;
      throw error;
    });
    return runtime;
  };
}
