import {
  createLocalFailure,
  ApiError,
  getDataOrThrow,
  toApiFailure,
} from '../../domain/failure';
import type {
  LoginRequest,
  PasskeyChallenge,
  SessionTokens,
} from '../../types/api.generated';
import {requireActiveSession} from '../appServices';
import {flushOutbox} from '../outbox/replay';
import type {AppThunk} from '../rootReducer';
import {
  closeActiveSession,
  endSession,
  endSessionInTask,
  openSession,
} from './activeSession';
import {appendId, getDeviceId} from './deviceRecords';
import {deleteStoredSession, rememberSession} from './rememberedSession';

const INVALID_PASSKEY = createLocalFailure('invalid_passkey');

export interface PasskeySignIn {
  rememberMe: boolean;
}

export interface PasswordSignIn extends PasskeySignIn {
  email: string;
  password: string;
}

/** Also replaces a locked session. If its user signs in again, the cache and the screens stay. */
function startSession(
  credentials: LoginRequest,
  rememberMe: boolean,
): AppThunk {
  return async (dispatch, getState, services) => {
    const tokens = getDataOrThrow(
      await services.sendPublicRequest<SessionTokens>({
        method: 'post',
        url: '/auth/login',
        data: {
          ...credentials,
          remember_me: rememberMe,
          device_name: services.platform.device.name,
          device_id: await getDeviceId(services),
        },
      }),
    );
    await services.enqueueSessionTask(async () => {
      const {user} = tokens;
      const lockedUser = getState().session.user;
      closeActiveSession(services);
      await appendId(services, 'sessionIds', tokens.session_id);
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

/** The server revokes this device's earlier session, which may be running behind the unlock screen. */
function signIn(credentials: LoginRequest, rememberMe: boolean): AppThunk {
  return (dispatch, _getState, {activeSession}) => {
    const call = () => dispatch(startSession(credentials, rememberMe));
    return activeSession
      ? activeSession.apiSession.runRevokingCall(call)
      : call();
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

/** Does not wait for the server: `revokeEndedSessions` follows the end of every session. */
export function signOut(): AppThunk {
  return endSession(null);
}

export function requestAccountDeletion(): AppThunk {
  return async (dispatch, _getState, services) => {
    const {apiSession} = requireActiveSession(services);
    await dispatch(flushOutbox());
    const result = await apiSession.runRevokingCall(() =>
      apiSession.sendRequest({method: 'post', url: '/deletion-requests'}),
    );
    if (result.error?.code === 'session_revoked') {
      // `checkDeletionStates` finds out whether an earlier attempt caused this.
      await dispatch(endSession('revoked'));
      return;
    }
    getDataOrThrow(result);
    await dispatch(endSession('deletion_requested'));
  };
}
