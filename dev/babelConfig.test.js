const {expect, test} = require('@jest/globals');
const createBabelConfig = require('../babel.config');

function getInlinedServerUrl(envName, serverUrl) {
  process.env.LEDGERLINE_SERVER_URL = serverUrl;
  const {plugins} = createBabelConfig({
    env: name => name === envName,
    cache: {using: getValue => getValue()},
  });
  const [, definitions] = plugins.find(([name]) => name === 'transform-define');
  return definitions.__SERVER_URL__;
}

test('a release build inlines the normalized origin', () => {
  expect(getInlinedServerUrl('production', 'https://Ledger.example:443/')).toBe(
    'https://ledger.example',
  );
});

test.each([
  '',
  'http://ledger.example',
  'ledger.example',
  'https://ledger.example/api',
])('a release build refuses the server URL "%s"', serverUrl => {
  expect(() => getInlinedServerUrl('production', serverUrl)).toThrow(
    'LEDGERLINE_SERVER_URL',
  );
});

test('a debug build needs no server URL', () => {
  expect(getInlinedServerUrl('development', '')).toBeNull();
});
