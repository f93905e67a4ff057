const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (process.env.NODE_ENV === 'production' && URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`A release needs an https:// address in EXPO_PUBLIC_API_URL; got "${apiUrl}".`);
}

const config = getDefaultConfig(__dirname);
// The bundle inlines the address, so a cached module could hold that of an earlier build.
config.cacheVersion = `api-url-${apiUrl}`;

module.exports = config;
