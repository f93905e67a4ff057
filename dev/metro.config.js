const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../src')];
// The web bundle inlines the app config, which holds the server's port.
config.cacheVersion = `api-port-${require('./app.config').extra.apiPort}`;

module.exports = config;
