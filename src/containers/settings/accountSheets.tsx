import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {isOnlyAdmin} from '../../domain/users/users';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useSyncStatus} from '../../hooks/outbox/useSyncStatus';
import {useAppDispatch} from '../../hooks/useAppStore';
import {requestAccountDeletion, signOut} from '../../store/auth/authentication';
import {useCancelDeletionRequestMutation} from '../../store/settings/profileApi';
import {useListUsersQuery} from '../../store/users/usersApi';
import {HeldMoneyWarning} from '../balances/balanceWarnings';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';

interface AccountSheetProps {
  onDismiss: () => void;
}

function UnsentTransactionsNotice({
  sheet,
  count,
}: {
  sheet: 'signOut' | 'accountDeletion';
  count: number;
}) {
  const {t} = useTranslation();
  return (
    count > 0 && (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title={t('signOut.unsent', {count})}
        detail={t(`${sheet}.unsentDetail`, {count})}
      />
    )
  );
}

function OnlyAdminNotice() {
  const {t} = useTranslation();
  const {id, role} = useCurrentUser();
  const {data: users = []} = useListUsersQuery(undefined, {
    skip: role !== 'admin',
  });
  return (
    isOnlyAdmin(id, users) && (
      <Notice
        tone="warning"
        icon="shield-account-outline"
        title={t('accountDeletion.onlyAdmin')}
        detail={t('accountDeletion.onlyAdminDetail')}
      />
    )
  );
}

export function SignOutSheet({onDismiss}: AccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {unsentCount} = useSyncStatus();
  return (
    <ConfirmRequestSheet
      icon="logout"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      sendRequest={() => dispatch(signOut())}
      onDismiss={onDismiss}>
      <UnsentTransactionsNotice sheet="signOut" count={unsentCount} />
    </ConfirmRequestSheet>
  );
}

export function RequestDeletionSheet({onDismiss}: AccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const {isSyncing, unsentCount, droppedCount, flushOutbox} = useSyncStatus();

  // The warning then names only the transactions that cannot be sent.
  useEffect(() => {
    void flushOutbox();
  }, [flushOutbox]);

  return (
    <ConfirmRequestSheet
      icon="account-remove-outline"
      title={t('accountDeletion.requestTitle')}
      message={t('accountDeletion.requestMessage')}
      confirmLabel={t('accountDeletion.requestConfirm')}
      isDestructive
      sendRequest={() => dispatch(requestAccountDeletion())}
      onDismiss={onDismiss}>
      {isSyncing ? (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          title={t('accountDeletion.sending', {count: unsentCount})}
        />
      ) : (
        <UnsentTransactionsNotice
          sheet="accountDeletion"
          count={unsentCount + droppedCount}
        />
      )}
      <HeldMoneyWarning userId={user.id} />
      <OnlyAdminNotice />
    </ConfirmRequestSheet>
  );
}

export function CancelDeletionSheet({onDismiss}: AccountSheetProps) {
  const {t} = useTranslation();
  const [cancelDeletionRequest] = useCancelDeletionRequestMutation();
  return (
    <ConfirmRequestSheet
      icon="account-check-outline"
      title={t('accountDeletion.cancelTitle')}
      message={t('accountDeletion.cancelMessage')}
      confirmLabel={t('accountDeletion.cancelConfirm')}
      secondaryAction={{
        label: t('accountDeletion.cancelDismiss'),
        onPress: onDismiss,
      }}
      sendRequest={() => cancelDeletionRequest().unwrap()}
      successMessage={t('accountDeletion.cancelled')}
      onDismiss={onDismiss}>
      <OnlyAdminNotice />
    </ConfirmRequestSheet>
  );
}

/** Asks a user who enters the app with an open deletion request whether to keep their account. */
export function KeepAccountPrompt() {
  const isRequested = useCurrentUser().deletion_requested_at !== null;
  const [isOpen, setIsOpen] = useState(isRequested);
  return (
    isOpen &&
    isRequested && <CancelDeletionSheet onDismiss={() => setIsOpen(false)} />
  );
}
