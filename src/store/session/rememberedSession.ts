import type {SessionTokens} from '../../services/apiTypes.generated';
import type {AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';
import type {SessionProperties} from './sessionSlice';

/** Never rejects. A launch needs both values, so one successful removal is enough. */
export async function forgetSession({
  platform,
  deviceStorage,
}: AppServices): Promise<void> {
  await Promise.allSettled([
    deviceStorage.rememberedUser.remove(),
    platform.credentialStore.removeRefreshToken(),
  ]);
}

/** Stores the session for the next launch. If storage fails, it lasts until the app is closed. */
export function rememberSession({
  user,
  refresh_token,
}: SessionTokens): AppThunk<Promise<SessionProperties>> {
  return async (_dispatch, getState, {platform, deviceStorage}) => {
    const preference = deviceStorage.getUserStorage(user.id).isBiometricEnabled;
    const isBiometricEnabled =
      (await preference.read()) === true &&
      getState().device.biometryType !== null;
    try {
      // The new token must never be paired with the previous user.
      await deviceStorage.rememberedUser.remove();
      await preference.write(isBiometricEnabled);
      await platform.credentialStore.saveRefreshToken(refresh_token, {
        requireBiometrics: isBiometricEnabled,
      });
      await deviceStorage.rememberedUser.write(user);
      return {user, isRemembered: true, isBiometricEnabled};
    } catch {
      return {user, isRemembered: false, isBiometricEnabled: false};
    }
  };
}

/** Stores the current name and role for an offline launch. Never rejects. */
export function updateRememberedUser(): AppThunk {
  return (_dispatch, getState, {deviceStorage, enqueueSessionTask}) =>
    enqueueSessionTask(async () => {
      const {user, isRemembered} = getState().session;
      if (user && isRemembered) {
        await Promise.allSettled([deviceStorage.rememberedUser.write(user)]);
      }
    });
}
