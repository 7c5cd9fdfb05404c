import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {ProfileScreen} from '../../screens/settings/ProfileScreen';
import {useUpdateProfileMutation} from '../../store/settings/profileApi';
import type {UpdateProfileRequest} from '../../types/api.generated';
import {useFormRoute} from '../../hooks/settings/useFormRoute';

export function ProfileContainer() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const {formProps} = useFormRoute(async (values: UpdateProfileRequest) => {
    await updateProfile(values).unwrap();
    showSuccessToast(t('profile.saved'));
  });
  return <ProfileScreen {...formProps} user={user} />;
}
