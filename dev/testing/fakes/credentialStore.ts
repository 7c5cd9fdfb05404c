import type {BiometricPrompt} from '../../../src/domain/auth/session';
import type {
  BiometryType,
  CredentialReadResult,
  CredentialStore,
} from '../../../src/platform/credentials';

export interface FakeCredentialStore extends CredentialStore {
  /** Null when no biometrics are enrolled. */
  biometryType: BiometryType | null;
  /** The outcome of each biometric prompt. */
  passesBiometricCheck: boolean;
  promptCount: number;
  stored: {refreshToken: string; requireBiometrics: boolean} | null;
}

export function createFakeCredentialStore(): FakeCredentialStore {
  function readRefreshToken(
    prompt: BiometricPrompt | null,
  ): CredentialReadResult {
    if (!store.stored) {
      return {status: 'missing'};
    }
    // As on Android, an empty text fails the read, and any other `prompt` is shown.
    if (prompt?.title === '' || prompt?.cancelLabel === '') {
      return {status: 'denied'};
    }
    if (prompt || store.stored.requireBiometrics) {
      store.promptCount += 1;
      if (!store.passesBiometricCheck) {
        return {status: 'denied'};
      }
    }
    return {status: 'found', refreshToken: store.stored.refreshToken};
  }

  const store: FakeCredentialStore = {
    biometryType: 'face_id',
    passesBiometricCheck: true,
    promptCount: 0,
    stored: null,
    getBiometryType: () => Promise.resolve(store.biometryType),
    saveRefreshToken(refreshToken, {requireBiometrics}) {
      store.stored = {refreshToken, requireBiometrics};
      return Promise.resolve();
    },
    readRefreshToken: prompt => Promise.resolve(readRefreshToken(prompt)),
    removeRefreshToken() {
      store.stored = null;
      return Promise.resolve();
    },
  };
  return store;
}
