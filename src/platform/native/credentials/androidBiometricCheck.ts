import {authenticateWithOptions} from '@sbaiahmed1/react-native-biometrics';
import {AppState} from 'react-native';
import type {BiometricPrompt} from '../../../domain/auth/session';

function waitUntilForeground(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Rejects unless the user passes a biometric check.
 *
 * Android's keychain skips its own prompt for five seconds after any authentication, which
 * includes unlocking the phone by PIN. For the same reason, it adds no prompt after this one.
 */
export async function requireAndroidBiometricCheck({
  title,
  cancelLabel,
}: BiometricPrompt): Promise<void> {
  // A prompt that is started in the background never appears and never settles.
  if (AppState.currentState !== 'active') {
    await waitUntilForeground();
  }
  await authenticateWithOptions({
    title,
    subtitle: '',
    cancelLabel,
    allowDeviceCredentials: false,
  });
}
