import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import {unlockSession} from '../../store/auth/biometrics';
import {useAppDispatch} from '../useAppStore';
import {useErrorReporter} from '../useErrorReporter';

/** `unlockWithBiometrics` shows the prompt and resolves with whether it passed. */
export function useBiometricUnlock() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter('unlockSession');
  const [unlockFailure, setUnlockFailure] = useState<ApiFailure | null>(null);
  const unlockWithBiometrics = useCallback(async () => {
    setUnlockFailure(null);
    try {
      return await dispatch(
        unlockSession({
          title: t('auth.unlock.promptTitle'),
          cancelLabel: t('auth.unlock.usePassword'),
        }),
      );
    } catch (error) {
      setUnlockFailure(reportError(error));
      return false;
    }
  }, [t, dispatch, reportError]);
  return {unlockWithBiometrics, unlockFailure};
}
