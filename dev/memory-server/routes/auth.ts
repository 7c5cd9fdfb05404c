import {z} from 'zod';
import {ApiError, parseBody} from '../http';
import {definePublicRoute, type PublicContext} from '../route';
import {refreshSession, startSession} from '../sessions';
import {emailSchema} from './schemas';

const loginSchema = z.object({
  email: emailSchema,
  password: z.string(),
  remember_me: z.boolean().default(false),
  device_id: z.string().optional(),
});
const refreshTokenSchema = z.object({refresh_token: z.string()});
const logoutSchema = z.union([
  refreshTokenSchema,
  z.object({session_id: z.string()}),
]);

function logIn({state, request}: PublicContext) {
  const {email, password, remember_me, device_id} = parseBody(
    loginSchema,
    request,
  );
  const user = state.users.find(candidate => candidate.email === email);
  if (!user || state.passwordsByUserId.get(user.id) !== password) {
    throw new ApiError('invalid_credentials');
  }
  return startSession(state, user.id, remember_me, device_id);
}

function refreshTokens({state, request}: PublicContext) {
  const {refresh_token} = parseBody(refreshTokenSchema, request);
  return refreshSession(state, refresh_token);
}

function logOut({state, request}: PublicContext) {
  const body = parseBody(logoutSchema, request);
  const sessions = state.sessionsByRefreshToken;
  const session =
    'refresh_token' in body
      ? sessions.get(body.refresh_token)
      : [...sessions.values()].find(({id}) => id === body.session_id);
  if (session) {
    session.isRevoked = true;
  }
  return null;
}

export const authRoutes = [
  definePublicRoute('POST /auth/login', logIn),
  definePublicRoute('POST /auth/refresh', refreshTokens),
  definePublicRoute('POST /auth/logout', logOut),
];
