import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useSyncStatus} from '../../hooks/outbox/useSyncStatus';
import {useAppDispatch} from '../../hooks/useAppStore';
import {requestAccountDeletion, signOut} from '../../store/auth/authentication';
import {useCancelDeletionRequestMutation} from '../../store/settings/profileApi';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';

interface AccountSheetProps {
  onDismiss: () => void;
}

function UnsentTransactionsNotice() {
  const {t} = useTranslation();
  const {unsentCount: count} = useSyncStatus();
  return (
    count > 0 && (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title={t('signOut.unsent', {count})}
        detail={t('signOut.unsentDetail', {count})}
      />
    )
  );
}

export function SignOutSheet({onDismiss}: AccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmRequestSheet
      icon="logout"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      sendRequest={() => dispatch(signOut())}
      onDismiss={onDismiss}>
      <UnsentTransactionsNotice />
    </ConfirmRequestSheet>
  );
}

export function RequestDeletionSheet({onDismiss}: AccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmRequestSheet
      icon="account-remove-outline"
      title={t('accountDeletion.requestTitle')}
      message={t('accountDeletion.requestMessage')}
      confirmLabel={t('accountDeletion.requestConfirm')}
      isDestructive
      sendRequest={() => dispatch(requestAccountDeletion())}
      onDismiss={onDismiss}>
      <UnsentTransactionsNotice />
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
      onDismiss={onDismiss}
    />
  );
}
