import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** Native settings belong to the root app.config.ts, from which the development build is made. */
const config: ExpoConfig = {
  name: 'Odoledger',
  slug: 'odoledger',
  version,
  scheme: 'odoledger',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
