import {useTranslation} from 'react-i18next';
import type {User} from '../../types/api.generated';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {UserBadge} from './UserBadge';

interface UserSectionProps {
  title: string;
  users: User[];
  currentUserId: string;
  onOpenUser: (user: User) => void;
}

/** Renders nothing if `users` is empty. */
export function UserSection({
  title,
  users,
  currentUserId,
  onOpenUser,
}: UserSectionProps) {
  const {t} = useTranslation();
  if (users.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {users.map(user => (
          <ListRow
            key={user.id}
            leading={
              <InitialsAvatar
                name={user.display_name}
                variant={user.active ? 'tinted' : 'muted'}
              />
            }
            title={
              user.id === currentUserId
                ? t('users.ownName', {name: user.display_name})
                : user.display_name
            }
            subtitle={user.email}
            numberOfLines={1}
            trailing={<UserBadge user={user} />}
            onPress={() => onOpenUser(user)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
