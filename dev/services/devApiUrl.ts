import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that serves the bundle, which a phone reaches by its LAN address. */
export function getDevApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return globalThis.previewApiUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
