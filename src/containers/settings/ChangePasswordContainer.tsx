import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {ChangePasswordScreen} from '../../screens/settings/ChangePasswordScreen';
import {useChangePasswordMutation} from '../../store/settings/profileApi';
import type {ChangePasswordRequest} from '../../types/api.generated';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function ChangePasswordContainer() {
  const {t} = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const {formProps} = useFormRoute(
    async (values: ChangePasswordRequest, submissionId) => {
      await changePassword({...values, submissionId}).unwrap();
      showSuccessToast(t('changePassword.changed'));
    },
  );
  return <ChangePasswordScreen {...formProps} />;
}
