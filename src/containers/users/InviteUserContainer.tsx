import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {InviteUserScreen} from '../../screens/users/InviteUserScreen';
import type {InviteUserRequest} from '../../types/api.generated';
import {useInviteUserMutation} from '../../store/users/usersApi';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function InviteUserContainer() {
  const {t} = useTranslation();
  const [inviteUser] = useInviteUserMutation();
  const {formProps} = useFormRoute(
    async (values: InviteUserRequest, submissionId) => {
      const user = await inviteUser({...values, submissionId}).unwrap();
      showSuccessToast(t('invitation.sent'), user.email);
    },
  );
  return <InviteUserScreen {...formProps} />;
}
