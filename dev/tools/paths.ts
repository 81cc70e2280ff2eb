import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
/** Git ignores it. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

export interface TemporaryDirectory extends Disposable {
  path: string;
}

export function createTemporaryDirectory(): TemporaryDirectory {
  const directory = mkdtempSync(path.join(tmpdir(), 'odoledger-'));
  return {
    path: directory,
    [Symbol.dispose]: () => rmSync(directory, { recursive: true, force: true }),
  };
}
