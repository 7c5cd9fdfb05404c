import {authenticateWithOptions} from '@sbaiahmed1/react-native-biometrics';
import {AppState, Platform} from 'react-native';
import type * as ReactNative from 'react-native';
import * as Keychain from 'react-native-keychain';
import {FakeAndroidKeystore} from '../../../../dev/testing/fakes/androidKeystore';
import {createFakeKeyValueStore} from '../../../../dev/testing/fakes/keyValueStore';
import {expectLoggedError} from '../../../../dev/testing/loggedErrors';
import releasedPhone from '../../../../dev/testing/released/phone.json';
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
jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(),
}));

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

test("iOS shows no prompt besides the keychain's own", async () => {
  const store = await createStoreWithToken();

  await store.readRefreshToken(PROMPT);

  expect(authenticateWithOptions).not.toHaveBeenCalled();
});

describe('on Android', () => {
  const FOUND_TOKEN = {status: 'found', refreshToken: 'token'};
  let keystore: FakeAndroidKeystore;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    AppState.currentState = 'active';
    keystore = new FakeAndroidKeystore();
    keychain.setGenericPassword.mockImplementation(keystore.setGenericPassword);
    keychain.getGenericPassword.mockImplementation(keystore.getGenericPassword);
    jest
      .mocked(authenticateWithOptions)
      .mockImplementation(keystore.showPrompt);
  });
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a token without biometrics is read without a prompt', async () => {
    const store = await createStoreWithToken(false);

    expect(await store.readRefreshToken(null)).toEqual(FOUND_TOKEN);
    expect(keystore.promptCount).toBe(0);
  });

  test('a protected token is read after exactly one prompt', async () => {
    const store = await createStoreWithToken();

    expect(await store.readRefreshToken(PROMPT)).toEqual(FOUND_TOKEN);
    expect(keystore.promptCount).toBe(1);
  });

  test('an unlock by PIN does not replace the biometric check', async () => {
    const store = await createStoreWithToken();
    keystore.isRecentlyAuthenticated = true;
    keystore.passesBiometricCheck = false;

    expect(await store.readRefreshToken(PROMPT)).toEqual({status: 'denied'});
    expectLoggedError('cancelled');
  });

  test('a read in the background prompts on return to the foreground', async () => {
    const store = await createStoreWithToken();
    AppState.currentState = 'background';
    const result = store.readRefreshToken(PROMPT);
    await new Promise<void>(resolve => setImmediate(resolve));

    AppState.currentState = 'active';
    jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active');

    expect(await result).toEqual(FOUND_TOKEN);
  });

  test("the released version's protected item is read", async () => {
    const store = await createStoreWithToken();
    keystore.item = {...releasedPhone.keychain, requiresAuthentication: true};

    expect(await store.readRefreshToken(PROMPT)).toEqual({
      status: 'found',
      refreshToken: releasedPhone.keychain.password,
    });
  });
});
