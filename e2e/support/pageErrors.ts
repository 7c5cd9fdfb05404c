import type {BrowserContext} from '@playwright/test';

/** Chromium logs each failed request itself, including those that a test provokes. */
const NETWORK_FAILURE =
  /^(Failed to load resource|WebSocket connection to '.*' failed)/;

/** Appends uncaught errors and `console.error` calls, which include React's warnings, to `errors`. */
export function collectPageErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on('weberror', webError => {
    const {stack, message} = webError.error();
    errors.push(stack || message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_FAILURE.test(message.text())) {
      errors.push(message.text());
    }
  });
}
