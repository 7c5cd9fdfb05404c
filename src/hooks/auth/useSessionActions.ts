import {useMemo} from 'react';
import type {BiometricPrompt} from '../../domain/auth/session';
import {
  requestAccountDeletion,
  signInWithPasskey,
  signInWithPassword,
  signOut,
} from '../../store/auth/authentication';
import type {
  PasskeySignIn,
  PasswordSignIn,
} from '../../store/auth/authentication';
import {setBiometricEnabled, unlockSession} from '../../store/auth/biometrics';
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
