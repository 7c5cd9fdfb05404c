/** The display name that the server gives an anonymised user. */
const FORMER_USER_NAME = 'Former user';

/** Shortens a display name for a list row or a greeting. */
export function getFirstName(displayName: string): string {
  return displayName === FORMER_USER_NAME
    ? displayName
    : displayName.replace(/\s.*/, '');
}
