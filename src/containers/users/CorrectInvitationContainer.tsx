import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {InviteeValues} from '../../components/users/InviteeFields';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import type {AppRouteProps} from '../../navigation/routes';
import {CorrectInvitationScreen} from '../../screens/users/CorrectInvitationScreen';
import {useUpdateInvitationMutation} from '../../store/users/usersApi';

export function CorrectInvitationContainer({
  route,
}: AppRouteProps<'CorrectInvitation'>) {
  const {t} = useTranslation();
  const {id, display_name, email} = route.params.user;
  const [updateInvitation] = useUpdateInvitationMutation();
  const {initialValues, saveChanges} = useRecordEdit({display_name, email});
  const {formProps} = useFormRoute(async (values: InviteeValues) => {
    await saveChanges(values, changes =>
      updateInvitation({id, ...changes}).unwrap(),
    );
    showSuccessToast(t('invitation.corrected'));
  });
  return (
    <CorrectInvitationScreen {...formProps} initialValues={initialValues} />
  );
}
