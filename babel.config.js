/** Returns null for a debug build that uses the development machine's server. */
function parseServerUrl(value = '', isRelease) {
  if (value === '' && !isRelease) {
    return null;
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(value);
  if (!protocols.includes(url?.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `LEDGERLINE_SERVER_URL must be an origin such as https://ledger.example.org, with HTTPS in a release build. It is "${value}".`,
    );
  }
  return url.origin;
}

module.exports = api => {
  const isRelease = api.env('production');
  const plugins = [];
  if (!api.env('test')) {
    const serverUrl = api.cache.using(() => process.env.LEDGERLINE_SERVER_URL);
    plugins.push([
      'transform-define',
      {__SERVER_URL__: parseServerUrl(serverUrl, isRelease)},
    ]);
  }
  if (isRelease) {
    // Bundles only the Paper components that the app imports.
    plugins.push('react-native-paper/babel');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be the last.
    plugins: [...plugins, 'react-native-worklets/plugin'],
  };
};
