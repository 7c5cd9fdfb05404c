import type {BiometricPrompt} from '../../domain/auth/session';
import type {CredentialReadResult} from '../../platform/credentials';
import {reportError} from '../../services/errorReporting';
import type {AppServices} from '../appServices';
import {detectBiometryType, deviceChanged} from '../deviceSlice';
import type {AppThunk} from '../rootReducer';
import {endSessionInTask, openSession} from './activeSession';
import {isRememberedSessionExpired} from './rememberedSession';
import {lockedSessionFound} from './sessionSlice';
import type {SessionProperties} from './sessionSlice';

/** A keychain error counts as a denial, which keeps the token and offers the password. */
export function readRefreshToken(
  {platform, logger}: AppServices,
  prompt: BiometricPrompt | null,
): Promise<CredentialReadResult> {
  return platform.credentialStore
    .readRefreshToken(prompt)
    .catch((error: unknown) => {
      reportError(logger, 'readRefreshToken', error);
      return {status: 'denied'};
    });
}

/** Decides the first session status, without a request. Must run as a session task. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, services) => {
    const {deviceStorage} = services;
    const [appearance, user] = await Promise.all([
      deviceStorage.appearance.read(),
      deviceStorage.rememberedUser.read(),
      dispatch(detectBiometryType()),
    ]);
    dispatch(deviceChanged({appearance: appearance ?? 'system'}));
    if (user === null) {
      await dispatch(endSessionInTask(null));
      return;
    }
    if (await isRememberedSessionExpired(services)) {
      await dispatch(endSessionInTask('expired'));
      return;
    }

    const isBiometricEnabled =
      (await deviceStorage
        .getUserStorage(user.id)
        .isBiometricEnabled.read()) === true;
    const properties: SessionProperties = {
      user,
      isRemembered: true,
      isBiometricEnabled,
    };
    const credential = isBiometricEnabled
      ? null
      : await readRefreshToken(services, null);
    if (credential?.status === 'found') {
      await dispatch(
        openSession(properties, {
          refreshToken: credential.refreshToken,
          accessToken: null,
        }),
      );
    } else if (credential?.status === 'missing') {
      await dispatch(endSessionInTask('expired'));
    } else {
      dispatch(lockedSessionFound(properties));
    }
  };
}

/** For an app that returns from the background, where it can outlast its session. */
export function endSessionIfExpired(): AppThunk {
  return (dispatch, getState, services) =>
    services.enqueueSessionTask(async () => {
      if (
        getState().session.isRemembered &&
        (await isRememberedSessionExpired(services))
      ) {
        await dispatch(endSessionInTask('expired'));
      }
    });
}
