import {useState} from 'react';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import type {TabRouteProps} from '../../navigation/routes';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {setAppearance} from '../../store/deviceSlice';
import {
  CancelDeletionSheet,
  RequestDeletionSheet,
  SignOutSheet,
} from './accountSheets';
import {SchoolSectionContainer} from './SchoolSectionContainer';
import {SecuritySectionContainer} from './SecuritySectionContainer';

type AccountSheet = 'sign_out' | 'request_deletion' | 'cancel_deletion';

export function SettingsContainer({navigation}: TabRouteProps<'Settings'>) {
  const user = useCurrentUser();
  const {appVersion} = usePlatform();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.device.appearance);
  const [openSheet, setOpenSheet] = useState<AccountSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsScreen
        user={user}
        appearance={appearance}
        appVersion={appVersion}
        schoolSection={user.role === 'admin' && <SchoolSectionContainer />}
        securitySection={<SecuritySectionContainer />}
        onOpenProfile={() => navigation.navigate('Profile')}
        onChangeAppearance={value => void dispatch(setAppearance(value))}
        onOpenLegalDocument={document =>
          navigation.navigate('Legal', {document})
        }
        onContactSupport={() => navigation.navigate('Support')}
        onRequestDeletion={() => setOpenSheet('request_deletion')}
        onCancelDeletion={() => setOpenSheet('cancel_deletion')}
        onSignOut={() => setOpenSheet('sign_out')}
      />
      {openSheet === 'sign_out' && <SignOutSheet onDismiss={closeSheet} />}
      {openSheet === 'request_deletion' && (
        <RequestDeletionSheet onDismiss={closeSheet} />
      )}
      {openSheet === 'cancel_deletion' && (
        <CancelDeletionSheet onDismiss={closeSheet} />
      )}
    </>
  );
}
