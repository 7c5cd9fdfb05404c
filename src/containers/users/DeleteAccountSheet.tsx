import {useTranslation} from 'react-i18next';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface DeleteAccountSheetProps {
  name: string;
  sendRequest: () => Promise<unknown>;
  onDismiss: () => void;
}

export function DeleteAccountSheet({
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
      successMessage={t('deletionRequests.completed')}
    />
  );
}
