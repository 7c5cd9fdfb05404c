import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import {usePlatform} from '../../hooks/usePlatform';
import type {AppRouteProps} from '../../navigation/routes';
import {PasskeysScreen} from '../../screens/settings/PasskeysScreen';
import {
  useListPasskeysQuery,
  useRemovePasskeyMutation,
} from '../../store/settings/profileApi';
import type {Passkey} from '../../types/api.generated';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';

export function PasskeysContainer({navigation}: AppRouteProps<'Passkeys'>) {
  const {t} = useTranslation();
  const {passkeyClient} = usePlatform();
  // No live topic announces a passkey that another device added.
  const result = useListPasskeysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const query = useOnlineQueryState(result, result.data);
  const [removePasskey] = useRemovePasskeyMutation();
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey | null>(null);

  return (
    <>
      <PasskeysScreen
        query={query}
        isSupported={passkeyClient.isSupported()}
        onAdd={() => navigation.navigate('AddPasskey')}
        onRemove={setPasskeyToRemove}
        onBack={() => navigation.goBack()}
      />
      {passkeyToRemove && (
        <ConfirmRequestSheet
          icon="key-remove"
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage', {name: passkeyToRemove.name})}
          confirmLabel={t('passkeys.removeConfirm')}
          isDestructive
          sendRequest={submissionId =>
            removePasskey({id: passkeyToRemove.id, submissionId}).unwrap()
          }
          successMessage={t('passkeys.removed')}
          onDismiss={() => setPasskeyToRemove(null)}
        />
      )}
    </>
  );
}
