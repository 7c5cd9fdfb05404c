import {useCallback, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {getFirstName} from '../../domain/people';
import {useSettings} from '../../hooks/data/useSchoolData';
import {useSession} from '../../hooks/session/useSession';
import type {AuthRouteProps} from '../../navigation/routes';
import {UnlockScreen} from '../../screens/auth/UnlockScreen';
import {useBiometricUnlock} from './useBiometricUnlock';

export function UnlockContainer({navigation}: AuthRouteProps<'Unlock'>) {
  const {user, biometryType} = useSession();
  const settings = useSettings();
  const unlockWithBiometrics = useBiometricUnlock();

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
    <UnlockScreen
      firstName={getFirstName(user?.display_name ?? '')}
      schoolName={settings.data?.school_name}
      biometryType={biometryType ?? 'other'}
      onUnlock={() => void promptForUnlock()}
      onUsePassword={() => navigation.navigate('SignIn')}
    />
  );
}
