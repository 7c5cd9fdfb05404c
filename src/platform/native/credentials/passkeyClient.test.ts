import {NativeModules, Platform} from 'react-native';
import type * as ReactNative from 'react-native';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import {passkeyClient} from './passkeyClient';

// Only the native module is a mock, so the library's own error mapping runs.
jest.mock('react-native-passkey', () => {
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  reactNative.NativeModules.Passkey = {create: jest.fn(), get: jest.fn()};
  return jest.requireActual<object>('react-native-passkey');
});

const OPTIONS = {challenge: 'Y2hhbGxlbmdl'};
const nativeModule = NativeModules.Passkey as Record<
  'create' | 'get',
  jest.Mock
>;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
});

test('a completed prompt passes the credential through', async () => {
  const credential = {
    id: 'id',
    rawId: 'id',
    response: {clientDataJSON: 'data', attestationObject: 'object'},
  };
  nativeModule.create.mockResolvedValue(JSON.stringify(credential));

  expect(await passkeyClient.createCredential(OPTIONS)).toEqual({
    status: 'completed',
    credential,
  });
});

test('a cancelled prompt is not a failure', async () => {
  nativeModule.get.mockRejectedValue({code: 'UserCancelled'});

  expect(await passkeyClient.getCredential(OPTIONS)).toEqual({
    status: 'cancelled',
  });
  expectLoggedError('UserCancelled');
});

test.each([
  ['CredentialAlreadyExists', 'passkey_already_added'],
  ['NoCredentials', 'passkey_not_found'],
  ['NotConfigured', 'passkey_provider_missing'],
  ['NoCreateOption', 'passkey_provider_missing'],
  ['NotSupported', 'passkey_provider_missing'],
  ['RequestFailed', 'passkey_domain_unverified'],
  ['BadConfiguration', 'passkey_domain_unverified'],
  ['Interrupted', 'invalid_passkey'],
  ['TimedOut', 'invalid_passkey'],
  ['UnknownError', 'invalid_passkey'],
])('the native error %s fails with %s', async (nativeCode, code) => {
  nativeModule.get.mockRejectedValue({code: nativeCode});

  expect(await passkeyClient.getCredential(OPTIONS)).toEqual({
    status: 'failed',
    code,
  });
  expectLoggedError('did not complete');
});
