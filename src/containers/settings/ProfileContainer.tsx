import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useCurrentUser} from '../../hooks/session/useCurrentUser';
import {ProfileScreen} from '../../screens/settings/ProfileScreen';
import type {UpdateProfileRequest} from '../../services/apiTypes.generated';
import {useUpdateProfileMutation} from '../../store/api/accountApi';
import {useFormRoute} from './useFormRoute';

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
