import type {OutboxReferences} from '../../domain/auth/deletedAccount';
import type {Appearance} from '../../domain/settings/preferences';
import type {FormDefaults} from '../../domain/transactionForm/formFields';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {AppPlatform} from '../../platform/platform';
import type {User} from '../../types/api.generated';
import {
  FORM_DEFAULTS_MIGRATIONS,
  OPEN_FORM_MIGRATIONS,
  REMEMBERED_USER_MIGRATIONS,
} from './migrations';
import {createStoredValue} from './storedValue';

export function getUserKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

export function createDeviceStorage(platform: AppPlatform) {
  return {
    appearance: createStoredValue<Appearance>(platform, 'appearance'),
    /** The owner of the keychain's token. Without it the token is ignored, as after a reinstall. */
    rememberedUser: createStoredValue<User>(
      platform,
      'remembered-user',
      REMEMBERED_USER_MIGRATIONS,
    ),
    /** The expiry time of the remembered session, in milliseconds since the epoch. */
    sessionExpiryTime: createStoredValue<number>(
      platform,
      'session-expiry-time',
    ),
    deviceId: createStoredValue<string>(platform, 'device-id'),
    /** The sessions that the server may still consider valid, oldest first. */
    sessionIds: createStoredValue<string[]>(platform, 'session-ids'),
    /** The users who may have stored values, the most recent last. */
    userIds: createStoredValue<string[]>(platform, 'user-ids'),
    /** These values outlive the user's sessions. */
    getUserStorage: (userId: string) => ({
      isBiometricEnabled: createStoredValue<boolean>(
        platform,
        getUserKey(userId, 'biometric-enabled'),
      ),
      isChecklistShown: createStoredValue<boolean>(
        platform,
        getUserKey(userId, 'checklist-shown'),
      ),
      formDefaults: createStoredValue<FormDefaults>(
        platform,
        getUserKey(userId, 'form-defaults'),
        FORM_DEFAULTS_MIGRATIONS,
      ),
      outboxReferences: createStoredValue<OutboxReferences>(
        platform,
        getUserKey(userId, 'outbox-references'),
      ),
      openForm: createStoredValue<OpenForm>(
        platform,
        getUserKey(userId, 'open-form'),
        OPEN_FORM_MIGRATIONS,
      ),
      /** The id of the form that is waiting for a picker. */
      pickingFormId: createStoredValue<string>(
        platform,
        getUserKey(userId, 'picking-form-id'),
      ),
    }),
  };
}

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;
export type UserStorage = ReturnType<DeviceStorage['getUserStorage']>;
