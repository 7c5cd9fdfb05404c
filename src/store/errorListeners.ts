import {isRejected, type TypedStartListening} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import type {Logger} from '../platform/logger';
import type {RootState} from './rootReducer';

/** Logs the exceptions that RTK Query and redux-persist catch and turn into actions. */
export function startErrorListeners(
  startListening: TypedStartListening<RootState>,
  logger: Logger,
): void {
  startListening({
    matcher: (action: unknown) => isRejected(action),
    effect: ({type, error, meta}) => {
      if (!meta.rejectedWithValue && !meta.aborted && !meta.condition) {
        logger.logError(`An endpoint threw (${type})`, error);
      }
    },
  });
  startListening({
    predicate: action => action.type === REHYDRATE && Boolean(action.err),
    effect: ({err}) => logger.logError('Reading the offline cache failed', err),
  });
}
