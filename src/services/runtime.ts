import type { AppServices } from './appServices';
import { restoreSession, type Session } from './auth/session';
import { loadSettings, type SettingsStore } from './settings/settings';

/** The started app without its screens. The screens and the background task share one. */
export interface Runtime {
  services: AppServices;
  settings: SettingsStore;
  session: Session;
}

export async function startRuntime(services: AppServices): Promise<Runtime> {
  const settings = await loadSettings(services.keyValueStore, services.region);
  return { services, settings, session: await restoreSession(services, settings) };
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
