import type {Role, User} from '../../types/api.generated';

export type UserStatus =
  Role | 'invited' | 'invitation_expired' | 'invitation_failed' | 'inactive';

/** Returns the role of a user who can sign in, and otherwise the reason why they cannot. */
export function getUserStatus(
  user: Pick<User, 'active' | 'invitation_state' | 'role'>,
): UserStatus {
  if (!user.active) {
    return 'inactive';
  }
  switch (user.invitation_state) {
    case 'accepted':
      return user.role;
    case 'expired':
      return 'invitation_expired';
    case 'failed':
      return 'invitation_failed';
    case 'queued':
    case 'sent':
      return 'invited';
  }
}

/** Returns the first code points of the first and the last word, in upper case. */
export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.pop()]
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

/** Maps a name to a stable index below `tintCount`. */
export function getTintIndex(displayName: string, tintCount: number): number {
  const checksum = Array.from(displayName).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return checksum % tintCount;
}

export function countDeletionRequests(users: readonly User[]): number {
  return users.filter(user => user.deletion_requested_at !== null).length;
}

/** Counts only the admins who can sign in. */
export function isOnlyAdmin(userId: string, users: readonly User[]): boolean {
  const admins = users.filter(user => getUserStatus(user) === 'admin');
  return admins.length === 1 && admins[0]?.id === userId;
}
