import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createExpoCommand, runCommand } from '../tools/commands';
import { createTemporaryDirectory, PROJECT_DIRECTORY } from '../tools/paths';
import { runScript } from '../tools/runScript';

/** Prebuild writes android/ and ios/ and edits package.json, so it runs on a copy of these. */
const COPIED_PATHS = [
  'app',
  'app.config.ts',
  'assets',
  'index.tsx',
  'package.json',
  'src',
  'tsconfig.json',
];

type ReadFile = (relativePath: string) => string;

function checkAndroidProject(readFile: ReadFile): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.ok(manifest.includes('android:scheme="odoledger"'), 'The manifest lacks the URL scheme.');
}

function checkIosProject(readFile: ReadFile): void {
  const infoPlist = readFile('ios/Odoledger/Info.plist');
  assert.ok(infoPlist.includes('<string>odoledger</string>'), 'Info.plist lacks the URL scheme.');
}

runScript(async () => {
  using directory = createTemporaryDirectory();
  for (const relativePath of COPIED_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, relativePath), path.join(directory.path, relativePath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory.path, 'node_modules'),
  );

  await runCommand(createExpoCommand(['prebuild', '--no-install', directory.path], { CI: '1' }));

  const readFile: ReadFile = (relativePath) =>
    readFileSync(path.join(directory.path, relativePath), 'utf8');
  checkAndroidProject(readFile);
  checkIosProject(readFile);
  console.log('The Android and iOS projects were generated and checked.');
});
