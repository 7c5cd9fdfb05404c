import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/feedback/Notice';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {UserSection} from '../../components/users/UserSection';
import {countDeletionRequests} from '../../domain/users/users';
import type {QueryState} from '../../hooks/useQueryState';
import type {User} from '../../types/api.generated';

interface UsersScreenProps {
  query: QueryState<User[]>;
  currentUserId: string;
  onOpenUser: (user: User) => void;
  onOpenDeletionRequests: () => void;
  onInvite: () => void;
  onBack: () => void;
}

export function UsersScreen({
  query,
  onOpenDeletionRequests,
  onInvite,
  onBack,
  ...sectionProps
}: UsersScreenProps) {
  const {t} = useTranslation();
  const deletionRequestCount = countDeletionRequests(query.data ?? []);
  return (
    <QueryScreen
      title={t('users.title')}
      query={query}
      offlineMessage={t('users.offline')}
      footer={
        <Button
          label={t('invitation.open')}
          icon="account-plus-outline"
          onPress={onInvite}
        />
      }
      onBack={onBack}>
      {users => (
        <>
          {deletionRequestCount > 0 && (
            <Notice
              tone="warning"
              icon="account-remove-outline"
              title={t('deletionRequests.count', {count: deletionRequestCount})}
              onPress={onOpenDeletionRequests}
            />
          )}
          <UserSection
            title={t('users.active')}
            users={users.filter(user => user.active)}
            {...sectionProps}
          />
          <UserSection
            title={t('users.deactivated')}
            users={users.filter(user => !user.active)}
            {...sectionProps}
          />
        </>
      )}
    </QueryScreen>
  );
}
