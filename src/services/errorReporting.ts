import type {ApiFailure} from '../domain/failure';
import {isApiFailure, toApiFailure} from '../domain/failure';
import type {Logger} from '../platform/logger';

/** Converts a caught `error`, and logs it unless it is an `ApiFailure`, which is an expected result. */
export function reportError(
  logger: Logger,
  operation: string,
  error: unknown,
): ApiFailure {
  if (!isApiFailure(error)) {
    logger.logError(`${operation} failed`, error);
  }
  return toApiFailure(error);
}

/** Waits for `tasks`, whose failure must not interrupt the caller. Never rejects. */
export async function logRejections(
  logger: Logger,
  operation: string,
  tasks: Promise<unknown>[],
): Promise<void> {
  await Promise.all(
    tasks.map(task =>
      task.catch((error: unknown) => reportError(logger, operation, error)),
    ),
  );
}
