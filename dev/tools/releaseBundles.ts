import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createExpoCommand, runCommand } from './commands';
import { PROJECT_DIRECTORY } from './paths';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** Writes both platforms' bundles of the production entry to dist/. */
export async function exportReleaseBundles(apiUrl: string): Promise<void> {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const expoArguments = ['export', ...platformOptions, '--source-maps'];
  await runCommand(createExpoCommand(expoArguments, { EXPO_PUBLIC_API_URL: apiUrl }));
}

/** The module paths of the last exported bundle, each starting with a slash at the project root. */
export function listBundledModules(platform: Platform): string[] {
  const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}
