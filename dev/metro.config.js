const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// Expo watches only workspaces, so it would not see an edit of the app itself.
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;
