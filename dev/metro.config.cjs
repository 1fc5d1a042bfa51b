const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The app's source is outside this workspace, so Metro does not watch it by default.
config.watchFolders.push(
  ...['app', 'assets', 'src'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
