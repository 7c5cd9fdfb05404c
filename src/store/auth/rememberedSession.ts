import {millisecondsInDay} from 'date-fns/constants';
import {logRejections, reportError} from '../../services/errorReporting';
import type {SessionTokens} from '../../types/api.generated';
import type {AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';
import type {SessionProperties} from './sessionSlice';

const SESSION_LIFETIME_MS = 30 * millisecondsInDay;

/** The server enforces the same lifetime, but not while the device is offline. */
export async function isRememberedSessionExpired({
  deviceStorage,
}: AppServices): Promise<boolean> {
  const expiryTime = await deviceStorage.sessionExpiryTime.read();
  return expiryTime === null || Date.now() >= expiryTime;
}

/** Never rejects. A launch needs both values, so one successful removal is enough. */
export async function deleteStoredSession({
  platform,
  deviceStorage,
  logger,
}: AppServices): Promise<void> {
  await logRejections(logger, 'deleteStoredSession', [
    deviceStorage.rememberedUser.remove(),
    platform.credentialStore.removeRefreshToken(),
  ]);
}

/**
 * Stores the session for the next launch. If storage fails, or cannot protect the token as the
 * user chose, the session lasts until the app is closed.
 */
export function rememberSession({
  user,
  refresh_token,
}: Pick<SessionTokens, 'user' | 'refresh_token'>): AppThunk<
  Promise<SessionProperties>
> {
  return async (_dispatch, getState, {platform, deviceStorage, logger}) => {
    const preference = deviceStorage.getUserStorage(user.id).isBiometricEnabled;
    const isBiometricEnabled = (await preference.read()) === true;
    // iOS also reports no biometry type during a lockout after failed checks.
    if (isBiometricEnabled && getState().device.biometryType === null) {
      return {user, isRemembered: false, isBiometricEnabled};
    }
    try {
      // The new token must never be paired with the previous user.
      await deviceStorage.rememberedUser.remove();
      await deviceStorage.sessionExpiryTime.write(
        Date.now() + SESSION_LIFETIME_MS,
      );
      await platform.credentialStore.saveRefreshToken(refresh_token, {
        requireBiometrics: isBiometricEnabled,
      });
      await deviceStorage.rememberedUser.write(user);
      return {user, isRemembered: true, isBiometricEnabled};
    } catch (error) {
      reportError(logger, 'rememberSession', error);
      return {user, isRemembered: false, isBiometricEnabled};
    }
  };
}

/** Stores the current name and role for an offline launch. Never rejects. */
export function updateRememberedUser(): AppThunk {
  return (_dispatch, getState, {deviceStorage, enqueueSessionTask, logger}) =>
    enqueueSessionTask(async () => {
      const {user, isRemembered} = getState().session;
      if (user && isRemembered) {
        await logRejections(logger, 'updateRememberedUser', [
          deviceStorage.rememberedUser.write(user),
        ]);
      }
    });
}
