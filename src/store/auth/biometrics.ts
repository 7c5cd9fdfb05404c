import type {BiometricPrompt} from '../../domain/auth/session';
import type {User} from '../../types/api.generated';
import {requireActiveSession} from '../appServices';
import type {ActiveSession, AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {endSessionInTask, openSession} from './activeSession';
import {readRefreshToken} from './launch';
import {rememberSession} from './rememberedSession';
import {
  biometricSettingChanged,
  sessionRemembered,
  sessionUnlocked,
} from './sessionSlice';

/** The keychain's access control is the biometric check. Resolves with false if it fails. */
export function unlockSession(
  prompt: BiometricPrompt,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, services) =>
    services.enqueueSessionTask(async () => {
      const {status, user, isRemembered, isBiometricEnabled} =
        getState().session;
      if (user === null || status === 'signed_in') {
        return status === 'signed_in';
      }
      const credential = await readRefreshToken(
        services,
        isBiometricEnabled ? prompt : null,
      );
      if (credential.status === 'missing') {
        // iOS removes the token when the enrolled biometrics change.
        await dispatch(endSessionInTask('expired'));
      }
      if (credential.status !== 'found') {
        return false;
      }
      if (status === 'locked') {
        const tokens = {
          refreshToken: credential.refreshToken,
          accessToken: null,
        };
        await dispatch(
          openSession({user, isRemembered, isBiometricEnabled}, tokens),
        );
      } else {
        dispatch(sessionUnlocked());
      }
      return true;
    });
}

// In both functions, the order of the writes keeps the preference true while the token is protected.

async function enableBiometrics(
  {platform}: AppServices,
  {apiSession, userStorage}: ActiveSession,
) {
  await userStorage.isBiometricEnabled.write(true);
  await platform.credentialStore.saveRefreshToken(apiSession.refreshToken, {
    requireBiometrics: true,
  });
}

async function disableBiometrics(
  {platform}: AppServices,
  {apiSession, userStorage}: ActiveSession,
) {
  await platform.credentialStore.saveRefreshToken(apiSession.refreshToken, {
    requireBiometrics: false,
  });
  await userStorage.isBiometricEnabled.write(false);
}

/** Applies a Remember me that the sign-in skipped because it could not protect the token. */
function rememberWithoutBiometrics(
  user: User,
  {apiSession, userStorage}: ActiveSession,
): AppThunk {
  return async dispatch => {
    await userStorage.isBiometricEnabled.write(false);
    const properties = await dispatch(
      rememberSession({user, refresh_token: apiSession.refreshToken}),
    );
    dispatch(sessionRemembered(properties));
  };
}

/** Either change needs a passed biometric check. Resolves with false, changing nothing, without one. */
export function setBiometricEnabled(
  isEnabled: boolean,
  prompt: BiometricPrompt,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, services) =>
    services.enqueueSessionTask(async () => {
      const session = requireActiveSession(services);
      const {
        session: {user, isRemembered, isBiometricEnabled},
        device: {biometryType},
      } = getState();
      if (isEnabled && (!isRemembered || biometryType === null)) {
        return false;
      }
      if (!isRemembered) {
        // There is no token to check against, and the user has signed in during this launch.
        if (user && isBiometricEnabled) {
          await dispatch(rememberWithoutBiometrics(user, session));
        }
        return true;
      }
      try {
        if (isEnabled) {
          await enableBiometrics(services, session);
        }
        if ((await readRefreshToken(services, prompt)).status === 'denied') {
          return false;
        }
        dispatch(biometricSettingChanged(isEnabled));
        return true;
      } finally {
        // This also reverts an activation that was denied or failed.
        if (!getState().session.isBiometricEnabled) {
          await disableBiometrics(services, session);
        }
      }
    });
}
