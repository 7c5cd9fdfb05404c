import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote} from '../../components/common/Footnote';
import {showSuccessToast} from '../../components/feedback/toast';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {RecurringFormFooter} from '../../components/recurring/RecurringFormFooter';
import {RecurringNotices} from '../../components/recurring/RecurringNotices';
import {ScheduleFields} from '../../components/recurring/ScheduleFields';
import {
  getInitialSchedule,
  isEndBeforeNextDate,
  isRescheduled,
} from '../../domain/recurring/schedule';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import {
  useRecurringWrites,
  type RecurringInputs,
} from '../../hooks/recurring/useRecurringWrites';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useInitialForm} from '../../hooks/transactionForm/useInitialForm';
import {useTransactionForm} from '../../hooks/transactionForm/useTransactionForm';
import {usePlatform} from '../../hooks/usePlatform';
import {useFormatters} from '../../i18n/formatters';
import {TransactionFormScreen} from '../../screens/transactionForm/TransactionFormScreen';
import type {RecurringTransaction} from '../../types/api.generated';
import {EndRowContainer} from './EndRowContainer';

interface RecurringFormContainerProps {
  /** Undefined for a new recurring transaction. */
  record: RecurringTransaction | undefined;
  choices: FormChoices;
}

export function RecurringFormContainer({
  record: latestRecord,
  choices,
}: RecurringFormContainerProps) {
  const {t} = useTranslation();
  const {formatShortDate, today} = useFormatters();
  const {DatePicker} = usePlatform();
  // The writes expect what the user saw, not a live update that arrives behind the form.
  const [record] = useState(latestRecord);
  const initialForm = useInitialForm(
    record && {kind: 'copy', values: record, hasAmount: true},
  );
  const {form, screenProps, scrollToTop} = useTransactionForm(
    initialForm,
    choices,
  );
  const [initialSchedule] = useState(getInitialSchedule(record, today));
  const [schedule, setSchedule] = useState(initialSchedule);
  const {startSchedule, updateRecord} = useRecurringWrites(record);
  const hasEnded = record?.next_due_date === null;
  const hasNewSchedule = isRescheduled(initialSchedule, schedule);
  const hasInput =
    form.formState.isDirty || !isEqual(schedule, initialSchedule);

  async function saveRecord(inputs: RecurringInputs, submissionId: string) {
    if (record && !hasNewSchedule) {
      await updateRecord(record.id, inputs, submissionId);
    } else {
      await startSchedule(inputs, submissionId);
    }
    showSuccessToast(t('recurringForm.saved'));
  }

  const {formProps, closeForm} = useFormRoute(saveRecord);
  const submitForm = form.handleSubmit(
    values => formProps.onSubmit({values, schedule}),
    scrollToTop,
  );
  const editHint = hasNewSchedule
    ? t('recurringForm.rescheduleHint', {
        date: formatShortDate(schedule.nextDate),
      })
    : t('recurringForm.editHint');

  return (
    <TransactionFormScreen
      {...screenProps}
      title={
        record ? t('recurringForm.editTitle') : t('recurringForm.newTitle')
      }
      notice={record && <RecurringNotices record={record} />}
      footer={
        <RecurringFormFooter
          control={form.control}
          currencyUnit={choices.currencyUnit}
          isScheduleValid={hasEnded || !isEndBeforeNextDate(schedule)}
          failure={formProps.failure}
          isSubmitting={formProps.isSubmitting}
          onSave={() => void submitForm()}
        />
      }
      onClose={formProps.onBack}>
      {!hasEnded && (
        <ScheduleFields
          schedule={schedule}
          isNew={!record}
          DatePicker={DatePicker}
          onChange={setSchedule}
        />
      )}
      {record && <Footnote text={editHint} />}
      {record && !hasEnded && (
        <EndRowContainer record={record} onEnded={closeForm} />
      )}
      <DiscardGuard hasUnsavedInput={hasInput && !formProps.isClosing} />
    </TransactionFormScreen>
  );
}
