import {useRef} from 'react';
import {toApiFailure} from '../../domain/failure';
import {createPasskeyCredential} from '../../store/settings/createPasskeyCredential';
import {useRegisterPasskeyMutation} from '../../store/settings/profileApi';
import type {
  RegisterPasskeyRequest,
  RegistrationChallengeRequest,
} from '../../types/api.generated';
import {useAppDispatch} from '../useAppStore';

/** The returned function resolves with null if the user cancels the system dialog. */
export function usePasskeyRegistration() {
  const dispatch = useAppDispatch();
  const [registerPasskey] = useRegisterPasskeyMutation();
  // A retry repeats this request, because the phone refuses to create a second passkey.
  const registration = useRef<RegisterPasskeyRequest | null>(null);

  return async (request: RegistrationChallengeRequest) => {
    registration.current ??= await dispatch(createPasskeyCredential(request));
    if (registration.current === null) {
      return null;
    }
    try {
      return await registerPasskey(registration.current).unwrap();
    } catch (error) {
      if (toApiFailure(error).code === 'invalid_passkey') {
        registration.current = null;
      }
      throw error;
    }
  };
}
