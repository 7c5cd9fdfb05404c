import {AppState} from 'react-native';
import type {GetOptions, SetOptions} from 'react-native-keychain';

interface KeychainItem {
  service: string;
  username: string;
  password: string;
  requiresAuthentication: boolean;
}

/** The Android behaviour of the keychain and biometrics libraries, as their Kotlin sources define it. */
export class FakeAndroidKeystore {
  item: KeychainItem | null = null;
  /** True for five seconds after any authentication, including an unlock by PIN. */
  isRecentlyAuthenticated = false;
  passesBiometricCheck = true;
  promptCount = 0;

  showPrompt = async () => {
    if (AppState.currentState !== 'active') {
      await new Promise<never>(() => undefined);
    }
    this.promptCount += 1;
    if (!this.passesBiometricCheck) {
      throw new Error('Authentication was cancelled');
    }
    this.isRecentlyAuthenticated = true;
    return {success: true};
  };

  setGenericPassword = (
    username: string,
    password: string,
    {service = '', accessControl}: SetOptions = {},
  ) => {
    const requiresAuthentication = accessControl !== undefined;
    this.item = {service, username, password, requiresAuthentication};
    return Promise.resolve({service, storage: 'keychain' as const});
  };

  getGenericPassword = async ({
    service,
    authenticationPrompt,
  }: GetOptions = {}) => {
    const {item} = this;
    if (item === null || item.service !== service) {
      return false;
    }
    // `PromptInfo.Builder` runs for every read, also for one that shows no prompt.
    if (
      authenticationPrompt?.title === '' ||
      authenticationPrompt?.cancel === ''
    ) {
      throw new Error('The title and the cancel label must be non-empty');
    }
    if (item.requiresAuthentication && !this.isRecentlyAuthenticated) {
      await this.showPrompt();
    }
    return {...item, storage: 'keychain' as const};
  };
}
