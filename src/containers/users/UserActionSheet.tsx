import {useTranslation} from 'react-i18next';
import {ROLE_ICONS} from '../../components/users/RolePicker';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import type {UserAction} from '../../screens/users/UserDetailScreen';
import type {Role, User} from '../../types/api.generated';
import {
  useEraseUserMutation,
  useResendInvitationMutation,
  useUpdateUserMutation,
  useWithdrawInvitationMutation,
} from '../../store/users/usersApi';
import {HeldMoneyWarning} from '../balances/balanceWarnings';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';
import {DeleteAccountSheet} from './DeleteAccountSheet';

interface UserSheetProps {
  user: User;
  onDismiss: () => void;
}

interface RemovalSheetProps extends UserSheetProps {
  onRemoved: () => void;
}

export function UserActionSheet({
  action,
  ...sheetProps
}: RemovalSheetProps & {action: UserAction}) {
  switch (action) {
    case 'make_admin':
      return <RoleSheet newRole="admin" {...sheetProps} />;
    case 'make_staff':
      return <RoleSheet newRole="staff" {...sheetProps} />;
    case 'resend_invitation':
      return <ResendSheet {...sheetProps} />;
    case 'withdraw_invitation':
      return <WithdrawSheet {...sheetProps} />;
    case 'erase':
      return <EraseSheet {...sheetProps} />;
    case 'deactivate':
      return <DeactivateSheet {...sheetProps} />;
    case 'reactivate':
      return <ReactivateSheet {...sheetProps} />;
  }
}

/** i18next options that name `user`, and select the `_self` strings for the current user. */
function useUserTextOptions(user: User) {
  const isSelf = useCurrentUser().id === user.id;
  return {
    name: user.display_name,
    context: isSelf ? 'self' : undefined,
  } as const;
}

function RoleSheet({
  user,
  newRole,
  onDismiss,
}: UserSheetProps & {newRole: Role}) {
  const {t} = useTranslation();
  const textOptions = useUserTextOptions(user);
  const [updateUser] = useUpdateUserMutation();
  return (
    <ConfirmRequestSheet
      icon={ROLE_ICONS[newRole]}
      title={t(`roleChange.${newRole}.title`, textOptions)}
      message={t(`roleChange.${newRole}.message`, textOptions)}
      confirmLabel={t(`roleChange.${newRole}.confirm`)}
      sendRequest={() => updateUser({id: user.id, role: newRole}).unwrap()}
      successMessage={t(`roleChange.${newRole}.done`, textOptions)}
      onDismiss={onDismiss}
    />
  );
}

function ResendSheet({user, onDismiss}: UserSheetProps) {
  const {t} = useTranslation();
  const [resendInvitation] = useResendInvitationMutation();
  return (
    <ConfirmRequestSheet
      icon="email-sync-outline"
      title={t('invitation.resendTitle')}
      message={t('invitation.resendMessage', {email: user.email})}
      confirmLabel={t('invitation.resendConfirm')}
      sendRequest={submissionId =>
        resendInvitation({id: user.id, submissionId}).unwrap()
      }
      successMessage={t('invitation.sent')}
      successDetail={user.email}
      onDismiss={onDismiss}
    />
  );
}

function WithdrawSheet({user, onRemoved, onDismiss}: RemovalSheetProps) {
  const {t} = useTranslation();
  const [withdrawInvitation] = useWithdrawInvitationMutation();
  return (
    <ConfirmRequestSheet
      icon="email-off-outline"
      title={t('invitation.withdrawTitle')}
      message={t('invitation.withdrawMessage', {email: user.email})}
      confirmLabel={t('invitation.withdraw')}
      isDestructive
      sendRequest={() => withdrawInvitation(user.id).unwrap().then(onRemoved)}
      successMessage={t('invitation.withdrawn')}
      onDismiss={onDismiss}
    />
  );
}

function EraseSheet({user, onRemoved, onDismiss}: RemovalSheetProps) {
  const [eraseUser] = useEraseUserMutation();
  return (
    <DeleteAccountSheet
      userId={user.id}
      name={user.display_name}
      sendRequest={() => eraseUser(user.id).unwrap().then(onRemoved)}
      onDismiss={onDismiss}
    />
  );
}

function DeactivateSheet({user, onDismiss}: UserSheetProps) {
  const {t} = useTranslation();
  const textOptions = useUserTextOptions(user);
  const [updateUser] = useUpdateUserMutation();
  return (
    <ConfirmRequestSheet
      icon="account-off-outline"
      title={t('userAccess.deactivateTitle', textOptions)}
      message={t('userAccess.deactivateMessage', textOptions)}
      confirmLabel={t('userAccess.deactivate')}
      isDestructive
      sendRequest={() => updateUser({id: user.id, active: false}).unwrap()}
      successMessage={t('userAccess.deactivated', {name: user.display_name})}
      onDismiss={onDismiss}>
      <HeldMoneyWarning userId={user.id} />
    </ConfirmRequestSheet>
  );
}

function ReactivateSheet({user, onDismiss}: UserSheetProps) {
  const {t} = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  return (
    <ConfirmRequestSheet
      icon="account-check-outline"
      title={t('userAccess.reactivateTitle', {name: user.display_name})}
      message={t(`userAccess.reactivateMessage.${user.role}`)}
      confirmLabel={t('userAccess.reactivate')}
      sendRequest={() => updateUser({id: user.id, active: true}).unwrap()}
      successMessage={t('userAccess.reactivated', {name: user.display_name})}
      onDismiss={onDismiss}
    />
  );
}
