import type {BiometricPrompt} from '../domain/auth/session';

export type BiometryType =
  'face_id' | 'touch_id' | 'fingerprint' | 'face' | 'other';

export type CredentialReadResult =
  | {status: 'found'; refreshToken: string}
  | {status: 'missing'}
  /** The biometric prompt was cancelled or failed. The token is still stored. */
  | {status: 'denied'};

/** Holds the refresh token in the keychain. */
export interface CredentialStore {
  /** Returns null when no biometrics are enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  saveRefreshToken(
    refreshToken: string,
    options: {requireBiometrics: boolean},
  ): Promise<void>;
  /** Always shows `prompt`, which is null for a token that was saved without `requireBiometrics`. */
  readRefreshToken(
    prompt: BiometricPrompt | null,
  ): Promise<CredentialReadResult>;
  removeRefreshToken(): Promise<void>;
}

/** Only `invalid_passkey` may succeed on a retry. */
export type PasskeyFailureCode =
  | 'invalid_passkey'
  | 'passkey_already_added'
  | 'passkey_not_found'
  | 'passkey_provider_missing'
  | 'passkey_domain_unverified';

export type PasskeyResult =
  | {status: 'completed'; credential: unknown}
  | {status: 'cancelled'}
  | {status: 'failed'; code: PasskeyFailureCode};

/** `options` and `credential` are WebAuthn's JSON forms; the app passes them through unread. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: unknown): Promise<PasskeyResult>;
  getCredential(options: unknown): Promise<PasskeyResult>;
}
