const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, which Babel must transform for Jest. */
const ES_MODULE_PACKAGES = ['@exodus/bytes', '@shopify/flash-list', 'd3-', 'internmap', 'uuid'];

const [presetPackagePattern, ...otherPresetPatterns] = transformIgnorePatterns;

// The jest-expo presets derive the `@/` alias from the paths in tsconfig.json.
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '<rootDir>/dev/testing/jestSetup.ts',
      '<rootDir>/dev/testing/jestNativeModules.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      presetPackagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPresetPatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file includes the transformation of the whole app.
  testTimeout: 180_000,
};
