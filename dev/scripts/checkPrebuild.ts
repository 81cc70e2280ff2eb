import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';

import { WIDGET_NAME } from '@/services/widget/widget';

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

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Restores the scheduled notifications after a restart.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  // The image picker needs it for the camera before Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, which removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type ReadFile = (relativePath: string) => string;

function listMatches(text: string, pattern: RegExp): string[] {
  return uniq([...text.matchAll(pattern)].map((match) => match[1] ?? match[0])).sort();
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const file = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking');
  const options = { cwd: PROJECT_DIRECTORY, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(file, [command, '--platform', platform, '--json'], options));
}

/** Lists the npm packages whose native code is built into the app. */
function listLinkedPackages(platform: 'android' | 'ios'): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** Merges as Gradle does, except for the manifests of Maven dependencies, which npm does not have. */
function listAndroidPermissions(appManifest: string, linkedPackages: string[]): string[] {
  const libraryManifests = linkedPackages
    .map((name) =>
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const elements = listMatches(
    [appManifest, ...libraryManifests].join(),
    /<uses-permission[^>]*>/g,
  );
  const removalElements = elements.filter((element) => element.includes('tools:node="remove"'));
  const listNames = (source: string[]) => listMatches(source.join(), /android:name="([^"]+)"/g);
  return difference(listNames(elements), listNames(removalElements));
}

function checkAndroidProject(readFile: ReadFile): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.ok(manifest.includes('android:scheme="odoledger"'), 'The manifest lacks the URL scheme.');
  assert.ok(
    manifest.includes(`<receiver android:name=".widget.${WIDGET_NAME}"`),
    `The manifest lacks the receiver of the widget ${WIDGET_NAME}.`,
  );
  assert.match(
    readFile(`android/app/src/main/java/app/odoledger/widget/${WIDGET_NAME}.java`),
    /extends RNWidgetProvider/,
  );

  const linkedPackages = listLinkedPackages('android');
  assert.ok(
    linkedPackages.includes('react-native-android-widget'),
    'react-native-android-widget is not linked on Android.',
  );
  assert.ok(!linkedPackages.includes('expo-widgets'), 'expo-widgets is linked on Android.');
  assert.deepEqual(listAndroidPermissions(manifest, linkedPackages), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosProject(readFile: ReadFile): void {
  const infoPlist = readFile('ios/Odoledger/Info.plist');
  assert.ok(infoPlist.includes('<string>odoledger</string>'), 'Info.plist lacks the URL scheme.');
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /NSSupportsLiveActivities|<string>(fetch|remote-notification)</);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(
    readFile('ios/Odoledger/Supporting/de.lproj/InfoPlist.strings'),
    /NSCameraUsageDescription/,
  );

  assert.ok(
    readFile('ios/Odoledger.xcodeproj/project.pbxproj').includes(
      'com.apple.product-type.app-extension',
    ),
    'The Xcode project lacks the widget extension target.',
  );
  assert.match(
    readFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
    /\.systemSmall, \.systemMedium/,
  );
  assert.ok(
    listLinkedPackages('ios').includes('expo-widgets'),
    'expo-widgets is not linked on iOS.',
  );
  for (const target of ['Odoledger', 'ExpoWidgetsTarget']) {
    const entitlements = readFile(`ios/${target}/${target}.entitlements`);
    assert.deepEqual(listMatches(entitlements, /<(?:key|string)>([^<]+)</g), [
      'com.apple.security.application-groups',
      'group.app.odoledger',
    ]);
  }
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

  // The plugin of react-native-android-widget writes relative to the working directory.
  await runCommand({
    ...createExpoCommand(['prebuild', '--no-install'], { CI: '1' }),
    workingDirectory: directory.path,
  });

  const readFile: ReadFile = (relativePath) =>
    readFileSync(path.join(directory.path, relativePath), 'utf8');
  checkAndroidProject(readFile);
  checkIosProject(readFile);
  console.log('The Android and iOS projects were generated and checked.');
});
