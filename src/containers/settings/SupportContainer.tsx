import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {SupportScreen} from '../../screens/settings/SupportScreen';
import {useSendSupportMessageMutation} from '../../store/settings/profileApi';
import type {SupportMessageRequest} from '../../types/api.generated';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function SupportContainer() {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const [sendSupportMessage] = useSendSupportMessageMutation();
  const {formProps} = useFormRoute(
    async (values: SupportMessageRequest, submissionId) => {
      await sendSupportMessage({...values, submissionId}).unwrap();
      showSuccessToast(t('support.sent'), t('support.replyAddress', {email}));
    },
  );
  return <SupportScreen {...formProps} replyAddress={email} />;
}
