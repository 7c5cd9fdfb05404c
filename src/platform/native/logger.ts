import type {Logger} from '../logger';

/** React Native forwards the console to Logcat and the iOS unified log. */
export const logger: Logger = {
  logError: (message, cause) => console.error(message, cause),
  logWarning: (message, cause) => console.warn(message, cause),
};
