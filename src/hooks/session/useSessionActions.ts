import {useMemo} from 'react';
import type {BiometricPrompt} from '../../domain/session';
import {
  requestAccountDeletion,
  signInWithPasskey,
  signInWithPassword,
  signOut,
} from '../../store/session/authentication';
import type {
  PasskeySignIn,
  PasswordSignIn,
} from '../../store/session/authentication';
import {
  setBiometricEnabled,
  unlockSession,
} from '../../store/session/biometrics';
import {useAppDispatch} from '../useAppStore';

export function useSessionActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      signInWithPassword: (input: PasswordSignIn) =>
        dispatch(signInWithPassword(input)),
      signInWithPasskey: (input: PasskeySignIn) =>
        dispatch(signInWithPasskey(input)),
      unlockSession: (prompt: BiometricPrompt) =>
        dispatch(unlockSession(prompt)),
      signOut: () => dispatch(signOut()),
      setBiometricEnabled: (isEnabled: boolean, prompt: BiometricPrompt) =>
        dispatch(setBiometricEnabled(isEnabled, prompt)),
      requestAccountDeletion: () => dispatch(requestAccountDeletion()),
    }),
    [dispatch],
  );
}
