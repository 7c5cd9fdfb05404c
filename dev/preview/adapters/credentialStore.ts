import type {CredentialStore} from '../../../src/platform/credentials';
import {readPreviewSetting} from '../previewSettings';
import {keyValueStore} from './keyValueStore';

const KEYCHAIN_STORAGE_KEY = 'preview.keychain';

/** Logged to the console once for each simulated prompt. */
export const BIOMETRIC_PROMPT_MESSAGE = 'Simulated biometric prompt';

const POLL_INTERVAL_MS = 100;

interface KeychainItem {
  refreshToken: string;
  requireBiometrics: boolean;
}

async function simulateBiometricPrompt(): Promise<boolean> {
  console.info(BIOMETRIC_PROMPT_MESSAGE);
  while (readPreviewSetting('biometrics') === 'waiting') {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return readPreviewSetting('biometrics') === 'passing';
}

export const credentialStore: CredentialStore = {
  getBiometryType() {
    const biometrics = readPreviewSetting('biometrics') ?? 'not_enrolled';
    return Promise.resolve(biometrics === 'not_enrolled' ? null : 'face_id');
  },

  saveRefreshToken(refreshToken, {requireBiometrics}) {
    const item: KeychainItem = {refreshToken, requireBiometrics};
    return keyValueStore.setItem(KEYCHAIN_STORAGE_KEY, JSON.stringify(item));
  },

  async readRefreshToken() {
    const json = await keyValueStore.getItem(KEYCHAIN_STORAGE_KEY);
    if (json === null) {
      return {status: 'missing'};
    }
    const item = JSON.parse(json) as KeychainItem;
    if (item.requireBiometrics && !(await simulateBiometricPrompt())) {
      return {status: 'denied'};
    }
    return {status: 'found', refreshToken: item.refreshToken};
  },

  removeRefreshToken: () => keyValueStore.removeItem(KEYCHAIN_STORAGE_KEY),
};
