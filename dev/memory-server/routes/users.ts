import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {MAX_TEXT_LENGTHS} from '../../../src/domain/textLimits';
import type {
  DeletionRequest,
  InviteUserRequest,
  User,
  UserDeletionState,
} from '../../../src/types/api.generated';
import {getTimestamp} from '../clock';
import {ApiError, findById, parseBody} from '../http';
import {
  defineAdminRoute,
  definePublicRoute,
  defineUserRoute,
  type PublicContext,
  type UserContext,
} from '../route';
import {listSessions, revokeSessions} from '../sessions';
import type {ServerState} from '../state';
import {emailSchema} from './schemas';

const roleSchema = z.enum(['staff', 'admin']);
const profileSchema = z.object({
  display_name: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.displayName),
});
const invitationSchema = profileSchema.extend({
  email: emailSchema.pipe(z.email()),
  role: roleSchema,
});
const updateSchema = z
  .object({role: roleSchema, active: z.boolean()})
  .partial();
const deletionStatesSchema = z.object({
  user_ids: z.array(z.string()),
  device_id: z.string().optional(),
});

export function insertUser(state: ServerState, fields: InviteUserRequest) {
  if (state.users.some(({email}) => email === fields.email)) {
    throw new ApiError('email_taken', 'email');
  }
  const user: User = {
    ...fields,
    id: generateUuid(),
    active: true,
    invitation_state: 'queued',
    deletion_requested_at: null,
    open_deletion_count: 0,
    created_at: getTimestamp(state),
  };
  state.users.push(user);
  return user;
}

function isActiveAdmin({role, active, invitation_state}: User) {
  return role === 'admin' && active && invitation_state === 'accepted';
}

function updateUser({state, request, params}: UserContext): User {
  const changes = parseBody(updateSchema, request);
  const user = findById(state.users, params.id);
  const otherUsers = state.users.filter(other => other !== user);
  if (![...otherUsers, {...user, ...changes}].some(isActiveAdmin)) {
    throw new ApiError('last_admin');
  }
  if (changes.active === false) {
    revokeSessions(state, user.id);
  }
  return Object.assign(user, changes);
}

function updateProfile({state, request, user}: UserContext): User {
  user.display_name = parseBody(profileSchema, request).display_name;
  for (const transaction of state.transactions) {
    if (transaction.created_by === user.id) {
      transaction.created_by_name = user.display_name;
    }
  }
  return user;
}

function setDeletionRequests(state: ServerState, requests: DeletionRequest[]) {
  state.deletionRequests = requests;
  for (const user of state.users) {
    user.open_deletion_count = user.role === 'admin' ? requests.length : 0;
  }
}

function requestDeletion({state, user}: UserContext): DeletionRequest {
  revokeSessions(state, user.id);
  const openRequest = state.deletionRequests.find(
    ({user_id}) => user_id === user.id,
  );
  if (openRequest) {
    return openRequest;
  }
  user.deletion_requested_at = getTimestamp(state);
  const deletionRequest: DeletionRequest = {
    id: generateUuid(),
    user_id: user.id,
    display_name: user.display_name,
    email: user.email,
    requested_at: user.deletion_requested_at,
    state: 'open',
  };
  setDeletionRequests(state, [...state.deletionRequests, deletionRequest]);
  return deletionRequest;
}

function removeDeletionRequest(state: ServerState, user: User) {
  user.deletion_requested_at = null;
  setDeletionRequests(
    state,
    state.deletionRequests.filter(({user_id}) => user_id !== user.id),
  );
  return null;
}

function eraseUser({state, params}: UserContext) {
  const user = findById(state.users, params.id);
  if (user.active) {
    throw new ApiError('user_active');
  }
  state.users = state.users.filter(other => other !== user);
  state.erasedUserIds.push(user.id);
  return removeDeletionRequest(state, user);
}

function listDeletionStates({state, request}: PublicContext) {
  const {user_ids, device_id} = parseBody(deletionStatesSchema, request);
  return user_ids.flatMap((id): UserDeletionState[] => {
    if (state.erasedUserIds.includes(id)) {
      return [{user_id: id, state: 'done'}];
    }
    const isRequested = state.deletionRequests.some(
      ({user_id}) => user_id === id,
    );
    const isKnownDevice = listSessions(state, id).some(
      ({deviceId}) => deviceId === device_id,
    );
    return isRequested && isKnownDevice ? [{user_id: id, state: 'open'}] : [];
  });
}

export const userRoutes = [
  defineUserRoute('GET /me', ({user}) => user),
  defineUserRoute('PATCH /me', updateProfile),
  defineAdminRoute('GET /users', ({state}) => state.users),
  defineAdminRoute('POST /users', ({state, request}) =>
    insertUser(state, parseBody(invitationSchema, request)),
  ),
  defineAdminRoute('PATCH /users/{id}', updateUser),
  defineAdminRoute('DELETE /users/{id}', eraseUser),
  definePublicRoute('POST /auth/deletion-states', listDeletionStates),
  defineUserRoute('DELETE /me/deletion-request', ({state, user}) =>
    removeDeletionRequest(state, user),
  ),
  defineUserRoute('POST /deletion-requests', requestDeletion),
  defineAdminRoute(
    'GET /deletion-requests',
    ({state}) => state.deletionRequests,
  ),
];
