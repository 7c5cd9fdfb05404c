import type * as ReactNative from 'react-native';
import * as Keychain from 'react-native-keychain';
import {createFakeKeyValueStore} from '../../../../dev/testing/fakes/keyValueStore';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import {createCredentialStore} from './credentialStore';

// The library requires its native module on import; its enums are used as they are.
jest.mock('react-native-keychain', () => {
  const {TurboModuleRegistry} =
    jest.requireActual<typeof ReactNative>('react-native');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual<object>('react-native-keychain'),
    getGenericPassword: jest.fn(),
    getSupportedBiometryType: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

const keychain = jest.mocked(Keychain);
const PROMPT = {title: 'Unlock Ledgerline', cancelLabel: 'Use password'};
const ITEM = {
  service: 'service',
  storage: 'keychain',
  username: 'session',
  password: 'token',
} as const;

async function createStoreWithToken(requireBiometrics = true) {
  const store = createCredentialStore(createFakeKeyValueStore());
  await store.saveRefreshToken('token', {requireBiometrics});
  return store;
}

beforeEach(() => {
  jest.clearAllMocks();
  keychain.setGenericPassword.mockResolvedValue(ITEM);
  keychain.getGenericPassword.mockResolvedValue(ITEM);
});

test('a saved token is found', async () => {
  const store = await createStoreWithToken();

  expect(await store.readRefreshToken(PROMPT)).toEqual({
    status: 'found',
    refreshToken: 'token',
  });
});

test('a token that requires biometrics is bound to the enrolled set', async () => {
  await createStoreWithToken(true);

  expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    storage: 'KeystoreRSAECB',
  });
});

test('any other token is saved without access control', async () => {
  await createStoreWithToken(false);

  expect(keychain.setGenericPassword.mock.lastCall?.[2]).not.toHaveProperty(
    'accessControl',
  );
});

test('saving rejects when the keychain stores nothing', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(createStoreWithToken()).rejects.toThrow('did not store');
});

test.each([
  ['E_AUTH_CANCELED', 'denied'],
  ['E_BIOMETRIC_LOCKOUT', 'denied'],
  ['E_INTERNAL_ERROR', 'denied'],
  ['E_AUTH_INVALIDATED', 'missing'],
])('a read that fails with %s is %s', async (code, status) => {
  const store = await createStoreWithToken();
  keychain.getGenericPassword.mockRejectedValue({code});

  expect(await store.readRefreshToken(PROMPT)).toEqual({status});
  expectLoggedError(code);
});

test('the token of a previous installation is removed unread', async () => {
  const store = createCredentialStore(createFakeKeyValueStore());

  expect(await store.readRefreshToken(PROMPT)).toEqual({status: 'missing'});
  expect(keychain.resetGenericPassword).toHaveBeenCalled();
});

test.each([
  [Keychain.BIOMETRY_TYPE.FACE_ID, 'face_id'],
  [Keychain.BIOMETRY_TYPE.IRIS, 'other'],
  [null, null],
])('the biometry type %s is reported as %s', async (type, expected) => {
  keychain.getSupportedBiometryType.mockResolvedValue(type);
  const store = createCredentialStore(createFakeKeyValueStore());

  expect(await store.getBiometryType()).toBe(expected);
});
