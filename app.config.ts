import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.odoledger';
const PRIMARY_COLOR = '#5b5ee9';
const LIGHT_BACKGROUND_COLOR = '#f8f8fd';
const DARK_BACKGROUND_COLOR = '#0a0b14';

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
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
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
  ],
};

export default config;
