import { execa, type Options, type ResultPromise } from 'execa';

import { PROJECT_DIRECTORY } from './paths';

/** Runs Expo's CLI in the project root, without its network requests. */
export function runExpo(expoArguments: string[], options: Options = {}): ResultPromise {
  return execa('expo', expoArguments, {
    cwd: PROJECT_DIRECTORY,
    preferLocal: true,
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
