import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.odoledger';
const PRIMARY_COLOR = '#5b5ee9';
const LIGHT_BACKGROUND_COLOR = '#f8f8fd';
const DARK_BACKGROUND_COLOR = '#0a0b14';
const WIDGET = {
  name: 'VehicleHealth',
  label: 'Vehicle health',
  description: 'Your vehicle’s score and the service it needs next.',
};
const ANDROID_WIDGET_UPDATE_PERIOD_MS = 3 * 3_600_000;

/** The project template or a library declares these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages, the install referrer and launcher badges, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// A development build gets its API address from the dev entry, so the variable may be unset here.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl !== undefined && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${apiUrl}".`);
}

const config: ExpoConfig = {
  name: 'Odoledger',
  slug: 'odoledger',
  scheme: 'odoledger',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // An iOS backup includes the database files, which only AsyncStorage maps to their accounts.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  locales: {
    de: {
      ios: {
        NSCameraUsageDescription: 'Odoledger nutzt die Kamera, um deine Belege zu fotografieren.',
        NSPhotoLibraryUsageDescription:
          'Odoledger öffnet deine Fotos, um Belege an einen Eintrag anzuhängen.',
      },
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Odoledger uses the camera to photograph your receipts.',
        photosPermission: 'Odoledger opens your photos to attach receipts to a record.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: WIDGET.name,
            displayName: WIDGET.label,
            description: WIDGET.description,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            minWidth: '130dp',
            minHeight: '130dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal',
            previewImage: './assets/images/widget-preview.png',
            updatePeriodMillis: ANDROID_WIDGET_UPDATE_PERIOD_MS,
          },
        ],
      },
    ],
  ],
};

/**
 * Removes push, Live Activities and background fetch, which the plugins of expo-notifications,
 * expo-widgets and expo-task-manager always add. Mods run in reverse order of registration, so
 * these run after those of `plugins`.
 */
function removeUnusedIosCapabilities(baseConfig: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(baseConfig, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
}

export default removeUnusedIosCapabilities(config);
