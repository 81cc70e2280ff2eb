const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const SHARED_DIRECTORIES = ['app', 'assets', 'src'];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...SHARED_DIRECTORIES.map((name) => path.join(__dirname, '..', name)));
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.resolver.sourceExts.push('sql');
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
