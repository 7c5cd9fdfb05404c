import {useTranslation} from 'react-i18next';
import {HeldMoneyWarning} from '../balances/balanceWarnings';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface DeleteAccountSheetProps {
  userId: string;
  name: string;
  sendRequest: () => Promise<unknown>;
  onDismiss: () => void;
}

export function DeleteAccountSheet({
  userId,
  name,
  ...sheetProps
}: DeleteAccountSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      icon="account-remove-outline"
      title={t('deletionRequests.completeTitle', {name})}
      message={t('deletionRequests.completeMessage')}
      confirmLabel={t('deletionRequests.complete')}
      isDestructive
      successMessage={t('deletionRequests.completed')}>
      <HeldMoneyWarning userId={userId} />
    </ConfirmRequestSheet>
  );
}
