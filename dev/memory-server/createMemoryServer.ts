import type {InviteUserRequest, User} from '../../src/types/api.generated';
import type {ApiRequest, ApiResponse} from './http';
import {handleRequest} from './router';
import {insertUser} from './routes/users';
import {createInitialState, type ServerState} from './state';

/**
 * A fake of the Rust server's main routes, with no dependency on Node or a
 * browser. The contract suite in e2e/api checks that the two agree.
 */
export interface MemoryServer {
  state: ServerState;
  handleRequest(request: ApiRequest): ApiResponse;
  /** Adds an active user, as the Rust server's `create-user` command does. */
  addUser(fields: InviteUserRequest & {password: string}): User;
  /** Moves the server's clock only, for example to expire tokens. */
  advanceClock(milliseconds: number): void;
}

export function createMemoryServer(): MemoryServer {
  const state = createInitialState();
  return {
    state,
    handleRequest: request => handleRequest(state, request),
    addUser({password, ...fields}) {
      const user = insertUser(state, fields);
      user.invitation_state = 'accepted';
      state.passwordsByUserId.set(user.id, password);
      return {...user};
    },
    advanceClock(milliseconds) {
      state.clockOffsetMs += milliseconds;
    },
  };
}
