const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines this variable, so cached modules depend on it.
  cacheVersion: `server=${process.env.LEDGERLINE_SERVER_URL ?? ''}`,
});
