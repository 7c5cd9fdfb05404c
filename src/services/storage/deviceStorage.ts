import type {Appearance} from '../../domain/settings/preferences';
import type {FormDefaults} from '../../domain/transactionForm/formFields';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {KeyValueStore} from '../../platform/storage';
import type {User} from '../../types/api.generated';
import {OPEN_FORM_MIGRATIONS} from './migrations';
import {createStoredValue} from './storedValue';

export function getUserKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

export function createDeviceStorage(store: KeyValueStore) {
  return {
    appearance: createStoredValue<Appearance>(store, 'appearance'),
    /** The owner of the keychain's token. Without it the token is ignored, as after a reinstall. */
    rememberedUser: createStoredValue<User>(store, 'remembered-user'),
    /** The expiry time of the remembered session, in milliseconds since the epoch. */
    sessionExpiryTime: createStoredValue<number>(store, 'session-expiry-time'),
    /** These values outlive the user's sessions. */
    getUserStorage: (userId: string) => ({
      isBiometricEnabled: createStoredValue<boolean>(
        store,
        getUserKey(userId, 'biometric-enabled'),
      ),
      formDefaults: createStoredValue<FormDefaults>(
        store,
        getUserKey(userId, 'form-defaults'),
      ),
      openForm: createStoredValue<OpenForm>(
        store,
        getUserKey(userId, 'open-form'),
        OPEN_FORM_MIGRATIONS,
      ),
    }),
  };
}

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;
export type UserStorage = ReturnType<DeviceStorage['getUserStorage']>;
