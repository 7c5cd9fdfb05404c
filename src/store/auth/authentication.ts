import {
  createLocalFailure,
  ApiError,
  getDataOrThrow,
  toApiFailure,
} from '../../domain/failure';
import {logRejections} from '../../services/errorReporting';
import type {
  LoginRequest,
  PasskeyChallenge,
  SessionTokens,
} from '../../types/api.generated';
import {requireActiveSession} from '../appServices';
import type {AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {
  closeActiveSession,
  endSession,
  endSessionInTask,
  openSession,
} from './activeSession';
import {deleteStoredSession, rememberSession} from './rememberedSession';

const INVALID_PASSKEY = createLocalFailure('invalid_passkey');

export interface PasskeySignIn {
  rememberMe: boolean;
}

export interface PasswordSignIn extends PasskeySignIn {
  email: string;
  password: string;
}

/** Does not wait for the server. Offline, the token is discarded and expires unused. */
function revokeActiveSession(services: AppServices) {
  if (services.activeSession) {
    const data = {
      refresh_token: services.activeSession.apiSession.refreshToken,
    };
    closeActiveSession(services);
    void logRejections(services.logger, 'revokeActiveSession', [
      services.sendPublicRequest({method: 'post', url: '/auth/logout', data}),
    ]);
  }
}

/** Also replaces a locked session. If its user signs in again, the cache and the screens stay. */
function signIn(credentials: LoginRequest, rememberMe: boolean): AppThunk {
  return async (dispatch, getState, services) => {
    const tokens = getDataOrThrow(
      await services.sendPublicRequest<SessionTokens>({
        method: 'post',
        url: '/auth/login',
        data: {
          ...credentials,
          remember_me: rememberMe,
          device_name: services.platform.device.name,
        },
      }),
    );
    await services.enqueueSessionTask(async () => {
      const {user} = tokens;
      const lockedUser = getState().session.user;
      revokeActiveSession(services);
      if (lockedUser && lockedUser.id !== user.id) {
        await dispatch(endSessionInTask(null));
      } else {
        await deleteStoredSession(services);
      }
      const properties = rememberMe
        ? await dispatch(rememberSession(tokens))
        : {user, isRemembered: false, isBiometricEnabled: false};
      await dispatch(
        openSession(properties, {
          accessToken: tokens.access_token,
          refreshToken: tokens.refresh_token,
        }),
      );
    });
  };
}

export function signInWithPassword({
  email,
  password,
  rememberMe,
}: PasswordSignIn): AppThunk {
  return signIn({email, password}, rememberMe);
}

/** Resolves without signing in if the user cancels the system dialog. */
export function signInWithPasskey({rememberMe}: PasskeySignIn): AppThunk {
  return async (dispatch, _getState, {platform, sendPublicRequest}) => {
    const {challenge_id, options} = getDataOrThrow(
      await sendPublicRequest<PasskeyChallenge>({
        method: 'post',
        url: '/auth/passkey-challenge',
      }),
    );
    const result = await platform.passkeyClient.getCredential(options);
    if (result.status === 'failed') {
      throw new ApiError(createLocalFailure(result.code));
    }
    if (result.status === 'cancelled') {
      return;
    }
    try {
      await dispatch(
        signIn({challenge_id, credential: result.credential}, rememberMe),
      );
    } catch (error) {
      // The server uses one code for both methods, and its text in the app names the password.
      const isRejected = toApiFailure(error).code === 'invalid_credentials';
      throw isRejected ? new ApiError(INVALID_PASSKEY) : error;
    }
  };
}

export function signOut(): AppThunk {
  return (dispatch, _getState, services) => {
    revokeActiveSession(services);
    return dispatch(endSession(null));
  };
}

export function requestAccountDeletion(): AppThunk {
  return async (dispatch, _getState, services) => {
    const {apiSession} = requireActiveSession(services);
    getDataOrThrow(
      await apiSession.sendRevokingRequest({
        method: 'post',
        url: '/deletion-requests',
      }),
    );
    await dispatch(endSession('deletion_requested'));
  };
}
