import {useTranslation} from 'react-i18next';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  FormFieldsSkeleton,
  FormHeaderSkeleton,
} from '../../components/transactionForm/FormSkeleton';
import type {ApiFailure} from '../../domain/failure';

interface TransactionFormPlaceholderProps {
  failure: ApiFailure | null;
  onRetry: () => Promise<unknown>;
  onClose: () => void;
}

/** Replaces the form until the school's currency, categories and payment methods are cached. */
export function TransactionFormPlaceholder({
  failure,
  onRetry,
  onClose,
}: TransactionFormPlaceholderProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={t('transactionForm.newTitle')}
        isModal
        onBack={onClose}
      />
      <ScrollContent header={!failure && <FormHeaderSkeleton />}>
        {failure ? (
          <LoadFailure
            failure={failure}
            offlineMessage={t('transactionForm.offline')}
            onRetry={onRetry}
          />
        ) : (
          <FormFieldsSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}
