import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { deleteVehicles } from '@/db/vehicles/vehicleWrites';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Account } from '@/services/account/account';
import { createPublicClient } from '@/services/api/apiClient';
import type { Runtime } from '@/services/runtime';

import { type Dataset, saveDataset } from '../datasets/dataset';
import { createDataset, type DatasetName } from '../datasets/datasets';
import { STAND_IN_STATE_PATH, type StandInState } from '../standIn/standInState';
import type { DevState } from './devState';

/** What the dev menu and Playwright can do to the running app. */
export interface DevControls {
  runtime: Runtime;
  /** Throws while nobody is signed in. */
  getAccount(): Account;
  /** Adds the rows to the signed-in account. A named dataset ends on the app's current date. */
  loadDataset(dataset: DatasetName | Dataset): Promise<void>;
  deleteAllVehicles(): Promise<void>;
  setDevState(changes: Partial<DevState>): void;
  /** Rejects against Django, which has no such route. */
  setStandInState(changes: Partial<StandInState>): Promise<void>;
  /** Preview only: replaces react-native-web's constant `fontScale` from the next resize on. */
  setFontScale(fontScale: number): void;
  navigate(path: string): void;
  /** True while a screen's query is running. */
  isFetching(): boolean;
}

declare global {
  /** Set once the app has started. */
  var devControls: DevControls;
  /** Set by Playwright before the preview starts. */
  var previewApiUrl: string | undefined;
  var previewDevState: Partial<DevState> | undefined;
}

export function createDevControls(runtime: Runtime, devState: StoreApi<DevState>): DevControls {
  const { services, session } = runtime;

  function findAccount(): Account | undefined {
    const sessionState = session.store.getState();
    return sessionState.status === 'signedIn' ? sessionState.account : undefined;
  }

  function getAccount(): Account {
    const account = findAccount();
    if (!account) throw new Error('No account is signed in.');
    return account;
  }

  return {
    runtime,
    getAccount,
    async loadDataset(source) {
      const currentDate = toCalendarDate(services.clock.getNow());
      const dataset = typeof source === 'string' ? createDataset(source, currentDate) : source;
      await saveDataset(getAccount().database, dataset);
    },
    async deleteAllVehicles() {
      await getAccount().database.write(async (transaction) => {
        const vehicleIds = (await listVehicles(transaction)).map((vehicle) => vehicle.id);
        await deleteVehicles(transaction, vehicleIds);
      });
    },
    setDevState: (changes) => devState.setState(changes),
    async setStandInState(changes) {
      await createPublicClient(services.apiConfig).patch(STAND_IN_STATE_PATH, changes);
    },
    setFontScale(fontScale) {
      Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
    },
    navigate: (path) => router.navigate(path),
    isFetching: () => Boolean(findAccount()?.queryClient.isFetching()),
  };
}
