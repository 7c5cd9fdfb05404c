import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showFailureToast} from '../../components/feedback/toast';
import {unlockSession} from '../../store/auth/biometrics';
import {useAppDispatch} from '../useAppStore';
import {useErrorReporter} from '../useErrorReporter';

/** Returns a function that shows the biometric prompt and resolves with whether it passed. */
export function useBiometricUnlock(): () => Promise<boolean> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter('unlockSession');
  return useCallback(async () => {
    try {
      return await dispatch(
        unlockSession({
          title: t('auth.unlock.promptTitle'),
          cancelLabel: t('auth.unlock.usePassword'),
        }),
      );
    } catch (error) {
      showFailureToast(reportError(error));
      return false;
    }
  }, [t, dispatch, reportError]);
}
