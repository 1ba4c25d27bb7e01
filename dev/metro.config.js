const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
// The preview's fonts.
config.resolver.assetExts.push('woff2');

module.exports = config;
