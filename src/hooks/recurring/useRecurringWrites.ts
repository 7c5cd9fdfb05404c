import {useRef} from 'react';
import {toApiFailure} from '../../domain/failure';
import {getRecurringValues} from '../../domain/recurring/recurringValues';
import type {ScheduleInputs} from '../../domain/recurring/schedule';
import {
  useCreateRecurringTransactionMutation,
  useUpdateRecurringTransactionMutation,
} from '../../store/recurring/recurringApi';
import type {
  RecurringTransaction,
  RecurringValues,
} from '../../types/api.generated';
import {useRecordEdit} from '../useRecordEdit';

export interface RecurringInputs {
  values: RecurringValues;
  schedule: ScheduleInputs;
}

/** The two ways to save the form of `record`, which is undefined for a new one. */
export function useRecurringWrites(record: RecurringTransaction | undefined) {
  const [sendCreation] = useCreateRecurringTransactionMutation();
  const [sendUpdate] = useUpdateRecurringTransactionMutation();
  const {saveChanges} = useRecordEdit({
    ...(record && getRecurringValues(record)),
    end_date: record?.end_date,
  });
  const expectedVersion = useRef(record?.version);

  /** Also ends `record`. After a conflict has been shown, saving again replaces the other change. */
  async function startSchedule(
    {values, schedule}: RecurringInputs,
    submissionId: string,
  ) {
    try {
      await sendCreation({
        ...getRecurringValues(values),
        client_id: submissionId,
        frequency: schedule.frequency,
        start_date: schedule.nextDate,
        end_date: schedule.endDate,
        predecessor_id: record?.id,
        expected_version: expectedVersion.current,
      }).unwrap();
    } catch (error) {
      const {conflict} = toApiFailure(error);
      if (conflict) {
        expectedVersion.current = Number(conflict.current_value);
      }
      throw error;
    }
  }

  function updateRecord(
    id: string,
    {values, schedule}: RecurringInputs,
    submissionId: string,
  ) {
    return saveChanges(
      {...getRecurringValues(values), end_date: schedule.endDate},
      changes => sendUpdate({id, ...changes, submissionId}).unwrap(),
    );
  }

  return {startSchedule, updateRecord};
}
