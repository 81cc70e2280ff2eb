import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';

import { deviceSqliteFiles } from '@/db/deviceSqliteFiles';

import type { AppServices } from './appServices';
import { deviceTokenStore } from './auth/deviceTokenStore';
import { deviceBackgroundScheduler } from './background/deviceBackgroundScheduler';
import { deviceClock } from './clock/deviceClock';
import { deviceFilePicker } from './import/deviceFilePicker';
import { deviceLifecycle } from './lifecycle/deviceLifecycle';
import { getDeviceRegion } from './locale/deviceRegion';
import { deviceNetwork } from './network/deviceNetwork';
import { devicePhotoFiles } from './photos/devicePhotoFiles';
import { devicePhotoPicker } from './photos/devicePhotoPicker';
import { deviceNotifier } from './reminders/deviceNotifier';
import { deviceFileSharing } from './sharing/deviceFileSharing';
import { deviceWebSocketClass } from './sync/deviceWebSocket';
import { deviceWidget } from './widget/deviceWidget';

export function createDeviceServices(
  apiUrl: string,
  createBilling: AppServices['createBilling'],
): AppServices {
  return {
    apiConfig: { baseURL: apiUrl },
    appInfo: {
      version: Constants.expoConfig?.version ?? '',
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
    backgroundScheduler: deviceBackgroundScheduler,
    clock: deviceClock,
    deviceName: modelName ?? '',
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    isSyncSupported: true,
    keyValueStore: AsyncStorage,
    lifecycle: deviceLifecycle,
    network: deviceNetwork,
    notifier: deviceNotifier,
    photoFiles: devicePhotoFiles,
    photoPicker: devicePhotoPicker,
    region: getDeviceRegion(),
    sqliteFiles: deviceSqliteFiles,
    tokenStore: deviceTokenStore,
    webSocketClass: deviceWebSocketClass,
    widget: deviceWidget,
    createBilling,
    createUuid: randomUUID,
  };
}
