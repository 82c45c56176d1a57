const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only the npm workspaces, and src/ is not one, so edits there would never reload.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
