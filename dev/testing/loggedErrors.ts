const messages: string[] = [];

function formatPart(part: unknown): string {
  return part instanceof Error || typeof part === 'string'
    ? String(part)
    : JSON.stringify(part);
}

export function recordError(...parts: unknown[]): void {
  messages.push(parts.map(formatPart).join(' '));
}

/**
 * Returns and clears the messages of the test logger, `console.error` and `console.warn`.
 * A message that its test does not take fails that test.
 */
export function takeLoggedErrors(): string[] {
  return messages.splice(0);
}

/** Asserts that something was logged, and that every message contains `expectedText`. */
export function expectLoggedError(expectedText: string): void {
  const loggedMessages = takeLoggedErrors();
  expect(loggedMessages).not.toEqual([]);
  expect(loggedMessages.filter(text => !text.includes(expectedText))).toEqual(
    [],
  );
}
