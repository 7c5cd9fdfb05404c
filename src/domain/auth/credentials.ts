export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

/** Checks only the format of `email`. The server performs the full validation. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(email.trim());
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes the spaces and dashes that come with a typed or pasted code. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export function isWellFormedCode(code: string): boolean {
  return /^\d{8}$/.test(normalizeCode(code));
}
