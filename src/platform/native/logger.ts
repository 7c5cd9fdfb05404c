import type {Logger} from '../logger';

/** On a phone the console writes to Logcat or the iOS unified log. The preview uses this logger too. */
export const logger: Logger = {
  logError: (message, cause) => console.error(message, cause),
  logWarning: (message, cause) => console.warn(message, cause),
};
