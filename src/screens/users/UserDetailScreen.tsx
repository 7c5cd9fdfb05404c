import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {Section} from '../../components/layout/Section';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {InvitationSection} from '../../components/users/InvitationSection';
import {RolePicker} from '../../components/users/RolePicker';
import {UserHeader} from '../../components/users/UserHeader';
import type {QueryState} from '../../hooks/useQueryState';
import type {Role, User} from '../../types/api.generated';

export type UserAction =
  | `make_${Role}`
  | 'resend_invitation'
  | 'withdraw_invitation'
  | 'deactivate'
  | 'reactivate'
  | 'erase';

interface UserCallbacks {
  onSelectAction: (action: UserAction) => void;
  onCorrectInvitation: () => void;
  onOpenDeletionRequests: () => void;
}

interface UserDetailScreenProps extends UserCallbacks {
  /** The data is null once the user is anonymised. */
  query: QueryState<User | null>;
  onBack: () => void;
}

export function UserDetailScreen({
  query,
  onBack,
  ...callbacks
}: UserDetailScreenProps) {
  const {t} = useTranslation();
  return (
    <QueryScreen
      title={t('users.detailTitle')}
      query={query}
      offlineMessage={t('users.offline')}
      header={query.data && <UserHeader user={query.data} />}
      onBack={onBack}>
      {user =>
        user ? (
          <UserControls user={user} {...callbacks} />
        ) : (
          <EmptyState
            icon="account-off-outline"
            title={t('users.missingTitle')}
            message={t('users.missingMessage')}
          />
        )
      }
    </QueryScreen>
  );
}

function UserControls({
  user,
  onSelectAction,
  onCorrectInvitation,
  onOpenDeletionRequests,
}: UserCallbacks & {user: User}) {
  const {t} = useTranslation();

  function selectRole(role: Role) {
    if (role !== user.role) {
      onSelectAction(`make_${role}`);
    }
  }

  return (
    <>
      {user.deletion_requested_at !== null && (
        <Notice
          tone="warning"
          icon="account-remove-outline"
          title={t('deletionRequests.userNotice')}
          onPress={onOpenDeletionRequests}
        />
      )}
      {user.active && user.invitation_state !== 'accepted' && (
        <InvitationSection
          state={user.invitation_state}
          onResend={() => onSelectAction('resend_invitation')}
          onCorrect={onCorrectInvitation}
          onWithdraw={() => onSelectAction('withdraw_invitation')}
        />
      )}
      <Section title={t('profile.role')}>
        <RolePicker selectedRole={user.role} onSelect={selectRole} />
      </Section>
      <Section title={t('userAccess.title')}>
        <ListGroup>
          {user.active ? (
            <ListRow
              icon="account-off-outline"
              title={t('userAccess.deactivate')}
              subtitle={t('userAccess.deactivateHint')}
              isDestructive
              onPress={() => onSelectAction('deactivate')}
            />
          ) : (
            <ListRow
              icon="account-check-outline"
              title={t('userAccess.reactivate')}
              subtitle={t('userAccess.reactivateHint')}
              onPress={() => onSelectAction('reactivate')}
            />
          )}
          {!user.active && (
            <ListRow
              icon="account-remove-outline"
              title={t('deletionRequests.complete')}
              subtitle={t('userAccess.eraseHint')}
              isDestructive
              onPress={() => onSelectAction('erase')}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
