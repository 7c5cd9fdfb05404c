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
  function readRefreshToken(): CredentialReadResult {
    if (!store.stored) {
      return {status: 'missing'};
    }
    if (store.stored.requireBiometrics) {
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
    readRefreshToken: () => Promise.resolve(readRefreshToken()),
    removeRefreshToken() {
      store.stored = null;
      return Promise.resolve();
    },
  };
  return store;
}
