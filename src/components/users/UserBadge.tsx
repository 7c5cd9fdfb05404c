import {useTranslation} from 'react-i18next';
import {getUserStatus, type UserStatus} from '../../domain/users/users';
import type {User} from '../../types/api.generated';
import type {Tone} from '../../styles/colors';
import {Badge} from '../common/Badge';

const STATUS_TONES: Record<UserStatus, Tone> = {
  admin: 'info',
  staff: 'neutral',
  invited: 'warning',
  invitation_expired: 'danger',
  invitation_failed: 'danger',
  inactive: 'neutral',
};

export function UserBadge({user}: {user: User}) {
  const {t} = useTranslation();
  const status = getUserStatus(user);
  return (
    <Badge label={t(`users.badges.${status}`)} tone={STATUS_TONES[status]} />
  );
}
