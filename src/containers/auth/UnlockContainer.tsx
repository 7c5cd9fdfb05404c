import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {interceptBackButton} from '../../components/feedback/interceptBackButton';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {useSession} from '../../hooks/auth/useSession';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AuthRouteProps} from '../../navigation/routes';
import {UnlockScreen} from '../../screens/auth/UnlockScreen';
import {useBiometricUnlock} from '../../hooks/auth/useBiometricUnlock';

/** Otherwise Android's back button would operate the app behind the lock. */
function exitOnBackButton() {
  return interceptBackButton(() => BackHandler.exitApp());
}

export function UnlockContainer({navigation}: AuthRouteProps<'Unlock'>) {
  const {user, biometryType} = useSession();
  const settings = useOfflineQuery('settings');
  const {unlockWithBiometrics, unlockFailure} = useBiometricUnlock();
  useFocusEffect(exitOnBackButton);

  const promptForUnlock = useCallback(async () => {
    const isUnlocked = await unlockWithBiometrics();
    if (!isUnlocked) {
      navigation.navigate('SignIn');
    }
  }, [navigation, unlockWithBiometrics]);

  useEffect(() => {
    // A field of the covered app may still have the focus.
    Keyboard.dismiss();
    void promptForUnlock();
  }, [promptForUnlock]);

  return (
    <>
      <UnlockScreen
        displayName={user?.display_name ?? ''}
        schoolName={settings.data?.school_name}
        biometryType={biometryType ?? 'other'}
        onUnlock={() => void promptForUnlock()}
        onUsePassword={() => navigation.navigate('SignIn')}
      />
      <FailureSheet failure={unlockFailure} />
    </>
  );
}
