import {ApiError} from './http';
import {defineAdminRoute, type Route, type UserContext} from './route';

/**
 * Builds a handler that runs `write` once per `Idempotency-Key`. A replay skips
 * validation, changes nothing and returns the written record's current state.
 */
export function makeIdempotent<Result>(
  write: (context: UserContext) => Result,
  buildBody: (context: UserContext, result: Result) => object,
) {
  return (context: UserContext): object => {
    const {state, user, request, params} = context;
    if (request.idempotencyKey === undefined) {
      return buildBody(context, write(context));
    }
    const replayKey = `${user.id} ${request.idempotencyKey}`;
    let completedWrite = state.completedWrites.get(replayKey);
    if (!completedWrite) {
      const result = write(context);
      completedWrite = {
        transactionId: params.id,
        buildBody: () => buildBody(context, result),
      };
      state.completedWrites.set(replayKey, completedWrite);
    }
    if (completedWrite.transactionId !== params.id) {
      throw new ApiError('invalid_value', 'Idempotency-Key');
    }
    return completedWrite.buildBody();
  };
}

/** An admin's idempotent route, whose response is the value that `write` returned. */
export function defineAdminWrite(
  signature: string,
  write: (context: UserContext) => object,
): Route {
  return defineAdminRoute(
    signature,
    makeIdempotent(write, (_context, result) => result),
  );
}
