import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {
  DevicesScreen,
  type NamedSession,
} from '../../screens/settings/DevicesScreen';
import {
  useListDeviceSessionsQuery,
  useRevokeDeviceSessionMutation,
  useRevokeOtherSessionsMutation,
} from '../../store/settings/profileApi';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';

export function DevicesContainer({navigation}: AppRouteProps<'Devices'>) {
  const {t} = useTranslation();
  const result = useListDeviceSessionsQuery();
  const query = useOnlineQueryState(result, result.data);
  const [revokeDeviceSession] = useRevokeDeviceSessionMutation();
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();
  const [isRevokingOthers, setIsRevokingOthers] = useState(false);
  const [sessionToRevoke, setSessionToRevoke] = useState<NamedSession | null>(
    null,
  );

  return (
    <>
      <DevicesScreen
        query={query}
        onRevoke={setSessionToRevoke}
        onRevokeOthers={() => setIsRevokingOthers(true)}
        onBack={() => navigation.goBack()}
      />
      {sessionToRevoke && (
        <ConfirmRequestSheet
          icon="cellphone-off"
          title={t('devices.revokeTitle', {name: sessionToRevoke.name})}
          message={t('devices.revokeMessage')}
          confirmLabel={t('signOut.action')}
          isDestructive
          sendRequest={() => revokeDeviceSession(sessionToRevoke.id).unwrap()}
          successMessage={t('devices.revoked', {name: sessionToRevoke.name})}
          onDismiss={() => setSessionToRevoke(null)}
        />
      )}
      {isRevokingOthers && (
        <ConfirmRequestSheet
          icon="cellphone-off"
          title={t('devices.revokeOthersTitle')}
          message={t('devices.revokeOthersMessage')}
          confirmLabel={t('devices.revokeOthers')}
          isDestructive
          sendRequest={() => revokeOtherSessions().unwrap()}
          successMessage={t('devices.revokedOthers')}
          onDismiss={() => setIsRevokingOthers(false)}
        />
      )}
    </>
  );
}
