import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {
  ProfileScreen,
  type ProfileValues,
} from '../../screens/settings/ProfileScreen';
import {useUpdateProfileMutation} from '../../store/settings/profileApi';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function ProfileContainer() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const {saveChanges} = useRecordEdit({display_name: user.display_name});
  const {formProps} = useFormRoute(async (values: ProfileValues) => {
    await saveChanges(values, changes => updateProfile(changes).unwrap());
    showSuccessToast(t('profile.saved'));
  });
  return <ProfileScreen {...formProps} user={user} />;
}
