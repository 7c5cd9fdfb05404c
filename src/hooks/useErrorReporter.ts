import {useCallback} from 'react';
import {reportError} from '../services/errorReporting';
import {usePlatform} from './usePlatform';

/** Returns `reportError`, bound to the platform's logger and `operation`. */
export function useErrorReporter(operation: string) {
  const {logger} = usePlatform();
  return useCallback(
    (error: unknown) => reportError(logger, operation, error),
    [logger, operation],
  );
}
