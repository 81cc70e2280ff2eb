import '@expo/metro-runtime';

import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { registerApp } from '@/root/registerApp';

import { DevOverlay } from './controls/DevOverlay';
import { DEFAULT_DEV_STATE } from './controls/devState';
import { getDevApiUrl } from './services/devApiUrl';
import { createDevServices } from './services/devServices';
import { createPreviewServices } from './services/previewServices';

const devState = createStore(() => ({ ...DEFAULT_DEV_STATE, ...globalThis.previewDevState }));
const services = createDevServices(getDevApiUrl(), devState);

registerApp(
  Platform.OS === 'web' ? createPreviewServices(services) : services,
  <DevOverlay devState={devState} />,
);
