import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

interface RemoveAttachmentSheetProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function RemoveAttachmentSheet(props: RemoveAttachmentSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      icon="image-remove-outline"
      title={t('attachments.removal.title')}
      message={t('attachments.removal.message')}
      confirmLabel={t('attachments.removal.confirm')}
      isDestructive
      {...props}
    />
  );
}
