import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  showErrorToast,
  showFailureToast,
  showSuccessToast,
} from '../../components/feedback/toast';
import {toApiFailure} from '../../domain/failure';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppRouteProps} from '../../navigation/routes';
import {PasskeysScreen} from '../../screens/settings/PasskeysScreen';
import {
  useAddPasskeyMutation,
  useListPasskeysQuery,
  useRemovePasskeyMutation,
} from '../../store/settings/profileApi';
import type {Passkey} from '../../types/api.generated';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';

export function PasskeysContainer({navigation}: AppRouteProps<'Passkeys'>) {
  const {t} = useTranslation();
  const {device, passkeyClient} = usePlatform();
  // No live topic announces a passkey that another device added.
  const result = useListPasskeysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const query = useOnlineQueryState(result, result.data);
  const [addPasskey] = useAddPasskeyMutation();
  const [removePasskey] = useRemovePasskeyMutation();
  const {submitRequest, isSubmitting} = useSubmission();
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey | null>(null);

  async function registerPasskey() {
    try {
      const passkey = await addPasskey(device.name).unwrap();
      if (passkey) {
        showSuccessToast(t('passkeys.added'), t('passkeys.addedDetail'));
      }
    } catch (error) {
      // The general text for this code describes a failed sign-in.
      if (toApiFailure(error).code === 'invalid_passkey') {
        showErrorToast(t('passkeys.addFailed'), t('passkeys.addFailedDetail'));
      } else {
        showFailureToast(error);
      }
    }
  }

  return (
    <>
      <PasskeysScreen
        query={query}
        isSupported={passkeyClient.isSupported()}
        isAdding={isSubmitting}
        onAdd={() => submitRequest(registerPasskey)}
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
          sendRequest={() => removePasskey(passkeyToRemove.id).unwrap()}
          successMessage={t('passkeys.removed')}
          onDismiss={() => setPasskeyToRemove(null)}
        />
      )}
    </>
  );
}
