import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import type {BiometryType, CredentialStore} from '../../credentials';
import type {KeyValueStore} from '../../storage';
import {getErrorProperty} from '../errors';
import {logger} from '../logger';
import {requireAndroidBiometricCheck} from './androidBiometricCheck';

const SERVICE = 'ledgerline.refresh-token';
/** The iOS keychain survives uninstalling the app; this key does not. */
const INSTALLATION_MARKER_KEY = 'keychain/installation-marker';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.FACE_ID]: 'face_id',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touch_id',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'other',
  [BIOMETRY_TYPE.OPTIC_ID]: 'other',
};

const DEFAULT_OPTIONS: SetOptions = {
  service: SERVICE,
  accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const BIOMETRIC_OPTIONS: SetOptions = {
  service: SERVICE,
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  // Android's default, AES-GCM, would also prompt on writes. RSA holds 245 bytes.
  storage: STORAGE_TYPE.RSA,
};

async function removeRefreshToken() {
  await resetGenericPassword({service: SERVICE});
}

export function createCredentialStore(
  keyValueStore: KeyValueStore,
): CredentialStore {
  return {
    async getBiometryType() {
      const type = await getSupportedBiometryType();
      return type ? BIOMETRY_TYPES[type] : null;
    },

    async saveRefreshToken(refreshToken, {requireBiometrics}) {
      // Android keeps one key per service, and the two storage types need different keys.
      await removeRefreshToken();
      await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
      const options = requireBiometrics ? BIOMETRIC_OPTIONS : DEFAULT_OPTIONS;
      if (!(await setGenericPassword('session', refreshToken, options))) {
        throw new Error('The keychain did not store the refresh token');
      }
    },

    async readRefreshToken(prompt) {
      if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await removeRefreshToken();
        return {status: 'missing'};
      }
      try {
        if (prompt && Platform.OS === 'android') {
          await requireAndroidBiometricCheck(prompt);
        }
        const credentials = await getGenericPassword({
          service: SERVICE,
          authenticationPrompt: {
            title: prompt?.title,
            cancel: prompt?.cancelLabel,
          },
        });
        return credentials
          ? {status: 'found', refreshToken: credentials.password}
          : {status: 'missing'};
      } catch (error) {
        logger.logWarning('Reading the refresh token failed', error);

        // A change of the enrolled biometrics makes the token permanently unreadable.
        return getErrorProperty(error, 'code') === ERROR_CODE.AUTH_INVALIDATED
          ? {status: 'missing'}
          : {status: 'denied'};
      }
    },

    removeRefreshToken,
  };
}
