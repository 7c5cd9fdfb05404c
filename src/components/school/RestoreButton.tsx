import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toApiFailure, type ApiFailure} from '../../domain/failure';
import {Button} from '../common/Button';
import {showSuccessToast} from '../feedback/toast';
import {FailureSheet} from '../sheets/AlertSheet';

interface RestoreButtonProps {
  name: string;
  onRestore: () => Promise<unknown>;
}

/** Restores an archived category or payment method, and reports the result. */
export function RestoreButton({name, onRestore}: RestoreButtonProps) {
  const {t} = useTranslation();
  const [isRestoring, setIsRestoring] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function restoreItem() {
    setFailure(null);
    setIsRestoring(true);
    try {
      await onRestore();
      showSuccessToast(t('archive.restored', {name}));
    } catch (error) {
      setFailure(toApiFailure(error));
    }
    setIsRestoring(false);
  }

  return (
    <>
      <Button
        label={t('archive.restore')}
        accessibilityLabel={t('archive.restoreLabel', {name})}
        variant="tonal"
        isSmall
        isLoading={isRestoring}
        onPress={() => void restoreItem()}
      />
      <FailureSheet failure={failure} />
    </>
  );
}
