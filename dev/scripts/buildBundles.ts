import { config as loadEnvironmentFile } from 'dotenv';

import { exportReleaseBundles, listBundledModules, PLATFORMS } from '../tools/releaseBundles';
import { runScript } from '../tools/runScript';

const PLACEHOLDER_API_URL = 'https://api.example.com';
const DEV_MODULE_PATTERN = /^\/(dev|e2e)\//;

runScript(async () => {
  loadEnvironmentFile({ quiet: true });
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? PLACEHOLDER_API_URL;
  await exportReleaseBundles(apiUrl);

  for (const platform of PLATFORMS) {
    const modules = listBundledModules(platform);
    if (!modules.includes('/index.tsx')) {
      throw new Error(`The ${platform} source map does not list the entry module /index.tsx.`);
    }
    const devModules = modules.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
    if (devModules.length > 0) {
      throw new Error(`The ${platform} bundle contains dev modules: ${devModules.join(', ')}`);
    }
    console.log(`${platform}: ${modules.length} modules, none from dev/, API at ${apiUrl}`);
  }
});
