import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {showFailureToast, showSuccessToast} from '../feedback/toast';

interface RestoreButtonProps {
  name: string;
  onRestore: () => Promise<unknown>;
}

/** Restores an archived category or payment method, and reports the result. */
export function RestoreButton({name, onRestore}: RestoreButtonProps) {
  const {t} = useTranslation();
  const [isRestoring, startRestoring] = useTransition();

  async function restoreItem() {
    try {
      await onRestore();
      showSuccessToast(t('archive.restored', {name}));
    } catch (error) {
      showFailureToast(error);
    }
  }

  return (
    <Button
      label={t('archive.restore')}
      accessibilityLabel={t('archive.restoreLabel', {name})}
      variant="tonal"
      isSmall
      isLoading={isRestoring}
      onPress={() => startRestoring(restoreItem)}
    />
  );
}
