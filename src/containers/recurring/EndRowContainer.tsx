import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {useToday} from '../../i18n/useToday';
import {useUpdateRecurringTransactionMutation} from '../../store/recurring/recurringApi';
import type {RecurringTransaction} from '../../types/api.generated';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface EndRowContainerProps {
  record: RecurringTransaction;
  onEnded: () => void;
}

export function EndRowContainer({record, onEnded}: EndRowContainerProps) {
  const {t} = useTranslation();
  const today = useToday();
  const [updateRecord] = useUpdateRecurringTransactionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function endRecord(submissionId: string) {
    await updateRecord({
      id: record.id,
      end_date: today,
      expected_end_date: record.end_date,
      submissionId,
    }).unwrap();
    onEnded();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-remove-outline"
          title={t('recurringForm.end.row')}
          isDestructive
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmRequestSheet
          icon="calendar-remove-outline"
          title={t('recurringForm.end.title')}
          message={t('recurringForm.end.message')}
          confirmLabel={t('recurringForm.end.confirm')}
          isDestructive
          sendRequest={endRecord}
          successMessage={t('recurringForm.end.done')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
