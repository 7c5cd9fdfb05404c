import type {UserContext} from './route';

/**
 * Builds a handler that runs `write` once per `Idempotency-Key`. A replay skips
 * validation, changes nothing and presents the written record as it is now.
 */
export function makeIdempotent<Result>(
  write: (context: UserContext) => Result,
  buildBody: (context: UserContext, result: Result) => object,
) {
  return (context: UserContext): object => {
    const {state, user, request} = context;
    if (request.idempotencyKey === undefined) {
      return buildBody(context, write(context));
    }
    const replayKey = `${user.id} ${request.idempotencyKey}`;
    let respond = state.replayResponders.get(replayKey);
    if (!respond) {
      const result = write(context);
      respond = () => buildBody(context, result);
      state.replayResponders.set(replayKey, respond);
    }
    return respond();
  };
}
