import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../../components/feedback/toast';
import {SecuritySection} from '../../components/settings/SecuritySection';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {useSession} from '../../hooks/auth/useSession';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppNavigation} from '../../navigation/routes';
import {setBiometricEnabled} from '../../store/auth/biometrics';
import {useListPasskeysQuery} from '../../store/settings/profileApi';

export function SecuritySectionContainer() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {isRemembered, isBiometricEnabled, biometryType} = useSession();
  const dispatch = useAppDispatch();
  const {data: passkeys} = useListPasskeysQuery();
  const {submitRequest, failure} = useSubmission();

  // Enabling needs a stored token and enrolled biometrics. Disabling needs neither.
  const isSwitchShown =
    isBiometricEnabled || (isRemembered && biometryType !== null);

  async function toggleBiometrics() {
    const isChanged = await dispatch(
      setBiometricEnabled(!isBiometricEnabled, {
        title: t('settings.biometrics.promptTitle'),
        cancelLabel: t('common.cancel'),
      }),
    );
    if (!isChanged) {
      showErrorToast(t('settings.biometrics.denied'));
    }
  }

  return (
    <>
      <SecuritySection
        biometryType={isSwitchShown ? (biometryType ?? 'other') : null}
        isBiometricEnabled={isBiometricEnabled}
        passkeyCount={passkeys?.length}
        onToggleBiometrics={() => submitRequest(() => toggleBiometrics())}
        onOpen={route => navigation.navigate(route)}
      />
      <FailureSheet failure={failure} />
    </>
  );
}
