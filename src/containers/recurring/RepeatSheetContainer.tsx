import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {RepeatSheet} from '../../components/recurring/RepeatSheet';
import {createLocalFailure} from '../../domain/failure';
import {getRecurringValues} from '../../domain/recurring/recurringValues';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSubmission} from '../../hooks/useSubmission';
import {useCreateRecurringTransactionMutation} from '../../store/recurring/recurringApi';
import type {Frequency} from '../../types/api.generated';

interface RepeatSheetContainerProps {
  source: TransactionValues & {id: string};
  onClose: () => void;
}

export function RepeatSheetContainer({
  source,
  onClose,
}: RepeatSheetContainerProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [createRecord] = useCreateRecurringTransactionMutation();
  const {submitRequest, isSubmitting, failure} = useSubmission();

  async function repeatTransaction(frequency: Frequency, clientId: string) {
    const record = await createRecord({
      ...getRecurringValues(source),
      client_id: clientId,
      frequency,
      start_date: source.date,
      source_transaction_id: source.id,
    }).unwrap();
    showSuccessToast(
      t('recurringForm.saved'),
      t(`frequencies.${record.frequency}`),
    );
    onClose();
  }

  return (
    <RepeatSheet
      startDate={source.date}
      failure={isOnline ? failure : createLocalFailure('network_error')}
      isSubmitting={isSubmitting}
      onConfirm={frequency =>
        submitRequest(submissionId =>
          repeatTransaction(frequency, submissionId),
        )
      }
      onDismiss={onClose}
    />
  );
}
