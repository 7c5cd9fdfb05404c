import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/auth/useSession';
import {useAppDispatch} from '../../hooks/useAppStore';
import {setBiometricEnabled} from '../../store/auth/biometrics';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

/** After a sign-in whose Remember me needed unavailable biometrics, offers it without them. */
export function BiometricsUnavailableContainer() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isRemembered, isBiometricEnabled, biometryType} = useSession();
  const [isDismissed, setIsDismissed] = useState(false);
  const isRememberMeSkipped =
    isBiometricEnabled && !isRemembered && biometryType === null;
  if (!isRememberMeSkipped || isDismissed) {
    return null;
  }

  const dismissSheet = () => setIsDismissed(true);
  const prompt = {
    title: t('settings.biometrics.promptTitle'),
    cancelLabel: t('common.cancel'),
  };
  return (
    <ConfirmRequestSheet
      icon="fingerprint-off"
      title={t('auth.biometricsUnavailable.title')}
      message={t('auth.biometricsUnavailable.message')}
      confirmLabel={t('auth.biometricsUnavailable.confirm')}
      secondaryAction={{
        label: t('auth.biometricsUnavailable.decline'),
        onPress: dismissSheet,
      }}
      sendRequest={() => dispatch(setBiometricEnabled(false, prompt))}
      onDismiss={dismissSheet}
    />
  );
}
