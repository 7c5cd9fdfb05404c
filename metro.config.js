const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines this variable, so cached modules depend on it.
  cacheVersion: `server=${process.env.LEDGERLINE_SERVER_URL ?? ''}`,
  resolver: {
    // Cargo, Vite and the server write to these directories while Metro watches.
    blockList: new RegExp(`^${escapedRoot}/(\\.data|build|server)(/|$)`),
  },
});
