export type SessionStatus =
  | 'starting'
  | 'signed_out'
  /** The app was launched and the stored refresh token needs a biometric check. */
  | 'locked'
  | 'signed_in'
  /** The session is running, but the app was in the background for too long. */
  | 'relocked';

export type SessionEndReason =
  'expired' | 'revoked' | 'deactivated' | 'deletion_requested';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}
