import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

interface CameraDeniedSheetProps {
  onOpenSettings: () => void;
  onUsePhotoLibrary: () => void;
  onDismiss: () => void;
}

export function CameraDeniedSheet({
  onOpenSettings,
  onUsePhotoLibrary,
  onDismiss,
}: CameraDeniedSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      icon="camera-off-outline"
      title={t('attachments.cameraDenied.title')}
      message={t('attachments.cameraDenied.message')}
      confirmLabel={t('attachments.cameraDenied.openSettings')}
      secondaryAction={{
        label: t('attachments.cameraDenied.usePhotos'),
        onPress: onUsePhotoLibrary,
      }}
      onConfirm={onOpenSettings}
      onDismiss={onDismiss}
    />
  );
}
