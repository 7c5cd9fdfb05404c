import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Confirms discarding unsaved input. */
export function DiscardSheet({onDiscard, onKeepEditing}: DiscardSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      secondaryAction={{
        label: t('discard.keepEditing'),
        onPress: onKeepEditing,
      }}
      onConfirm={onDiscard}
      onDismiss={onKeepEditing}
    />
  );
}
