import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DistanceUnit } from '@/domain/model';

import type { LanguagePreference } from '../locale/locale';
import type { Region } from '../locale/region';
import type { KeyValueStore } from '../storage/keyValueStore';

/** The settings of this phone. The currency belongs to the account, and is in its database. */
export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: LanguagePreference;
  /** The default for new vehicles, and the unit of figures across vehicles. */
  distanceUnit: DistanceUnit;
  areRemindersEnabled: boolean;
  /** True once the user has accepted or declined the reason for the notification permission. */
  isPermissionPromptAnswered: boolean;
  widgetVehicleId: string | null;
}

/** `setState` merges the change and persists it. */
export type SettingsStore = StoreApi<Settings>;

export async function loadSettings(storage: KeyValueStore, region: Region): Promise<SettingsStore> {
  const defaults: Settings = {
    theme: 'system',
    language: 'system',
    distanceUnit: region.distanceUnit,
    areRemindersEnabled: true,
    isPermissionPromptAnswered: false,
    widgetVehicleId: null,
  };
  const store = createStore<Settings>()(
    persist(() => defaults, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
