import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {v4 as generateUuid} from 'uuid';
import type {SessionTokens, User} from '../../src/types/api.generated';
import {getTime} from './clock';
import {ApiError, findById, type ApiRequest} from './http';
import type {ServerState, Session} from './state';

const ACCESS_TOKEN_LIFETIME_MS = 15 * millisecondsInMinute;

function assertSessionUsable(state: ServerState, session: Session) {
  if (state.erasedUserIds.includes(session.user.id)) {
    throw new ApiError('session_expired');
  }
  if (!session.user.active) {
    throw new ApiError('deactivated');
  }
  if (session.isRevoked) {
    throw new ApiError('session_revoked');
  }
  if (session.expiresAt <= getTime(state)) {
    throw new ApiError('session_expired');
  }
}

export function refreshSession(
  state: ServerState,
  refreshToken: string,
): SessionTokens {
  const session = state.sessionsByRefreshToken.get(refreshToken);
  if (!session) {
    throw new ApiError('session_expired');
  }
  assertSessionUsable(state, session);
  const accessToken = generateUuid();
  state.accessTokens.set(accessToken, {
    session,
    expiresAt: getTime(state) + ACCESS_TOKEN_LIFETIME_MS,
  });
  return {
    access_token: accessToken,
    refresh_token: refreshToken,
    session_id: session.id,
    user: session.user,
  };
}

export function startSession(
  state: ServerState,
  userId: string,
  rememberMe: boolean,
  deviceId = generateUuid(),
): SessionTokens {
  for (const session of listSessions(state, userId)) {
    session.isRevoked ||= session.deviceId === deviceId;
  }
  const refreshToken = generateUuid();
  state.sessionsByRefreshToken.set(refreshToken, {
    id: generateUuid(),
    deviceId,
    user: findById(state.users, userId),
    expiresAt: getTime(state) + (rememberMe ? 30 : 1) * millisecondsInDay,
    isRevoked: false,
  });
  return refreshSession(state, refreshToken);
}

export function listSessions(state: ServerState, userId: string): Session[] {
  return [...state.sessionsByRefreshToken.values()].filter(
    session => session.user.id === userId,
  );
}

export function revokeSessions(state: ServerState, userId: string) {
  for (const session of listSessions(state, userId)) {
    session.isRevoked = true;
  }
}

export function authenticateRequest(
  state: ServerState,
  {authorization = ''}: ApiRequest,
): User {
  const token = state.accessTokens.get(authorization.replace('Bearer ', ''));
  if (!token || token.expiresAt <= getTime(state)) {
    throw new ApiError('unauthorized');
  }
  assertSessionUsable(state, token.session);
  return token.session.user;
}
