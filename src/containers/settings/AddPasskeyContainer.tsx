import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {usePasskeyRegistration} from '../../hooks/settings/usePasskeyRegistration';
import {AddPasskeyScreen} from '../../screens/settings/AddPasskeyScreen';
import type {RegistrationChallengeRequest} from '../../types/api.generated';

export function AddPasskeyContainer() {
  const {t} = useTranslation();
  const addPasskey = usePasskeyRegistration();
  const {formProps} = useFormRoute(
    async (values: RegistrationChallengeRequest) => {
      if (await addPasskey(values)) {
        showSuccessToast(t('passkeys.added'), t('passkeys.addedDetail'));
      }
    },
  );
  return <AddPasskeyScreen {...formProps} />;
}
