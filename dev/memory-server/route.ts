import type {User} from '../../src/types/api.generated';
import {
  ApiError,
  createJsonResponse,
  type ApiRequest,
  type ApiResponse,
} from './http';
import {authenticateRequest} from './sessions';
import type {ServerState} from './state';

export interface PublicContext {
  state: ServerState;
  request: ApiRequest;
  /** The values of the path's `{name}` segments. */
  params: Record<string, string>;
}

export interface UserContext extends PublicContext {
  user: User;
}

export interface Route {
  /** Matches `METHOD /path`. */
  pattern: RegExp;
  respond(context: PublicContext): ApiResponse;
}

/** Returns the JSON body, or null for 204. A creation returns 200, where the Rust server returns 201. */
type Handler<Context> = (context: Context) => object | null;

/** `signature` has the form `POST /transactions/{id}/submit`. */
export function compilePattern(signature: string): RegExp {
  return new RegExp(`^${signature.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

export function definePublicRoute(
  signature: string,
  handler: Handler<PublicContext>,
): Route {
  return {
    pattern: compilePattern(signature),
    respond(context) {
      const body = handler(context);
      return body === null
        ? {status: 204, headers: {}, body}
        : createJsonResponse(200, body);
    },
  };
}

export function defineUserRoute(
  signature: string,
  handler: Handler<UserContext>,
): Route {
  return definePublicRoute(signature, context => {
    const user = authenticateRequest(context.state, context.request);
    return handler({...context, user});
  });
}

export function defineAdminRoute(
  signature: string,
  handler: Handler<UserContext>,
): Route {
  return defineUserRoute(signature, context => {
    if (context.user.role !== 'admin') {
      throw new ApiError('forbidden');
    }
    return handler(context);
  });
}
