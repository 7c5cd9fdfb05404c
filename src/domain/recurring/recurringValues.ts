import type {
  CreateRecurringTransactionRequest,
  Occurrence,
  RecurringTransaction,
  RecurringValues,
  UpdateRecurringTransactionRequest,
} from '../../types/api.generated';
import type {RecurringField} from '../transactions/transactionValues';

/** A `Pick` fails to compile if its request lacks a form field that `RecurringField` includes. */
type RequestValues = Required<
  Pick<CreateRecurringTransactionRequest, RecurringField | 'currency'> &
    Pick<UpdateRecurringTransactionRequest, RecurringField>
>;

/** Copies the values that a request accepts out of a larger record, such as a transaction. */
export function getRecurringValues(record: RecurringValues): RequestValues {
  return {
    type: record.type,
    amount_minor: record.amount_minor,
    currency: record.currency,
    category_id: record.category_id,
    payment_method_id: record.payment_method_id,
    description: record.description,
  };
}

/** Returns the records that are running or still have due occurrences, by next due date. */
export function listActiveRecords(
  records: RecurringTransaction[],
  occurrences: Occurrence[],
): RecurringTransaction[] {
  const dueIds = new Set(
    occurrences.map(occurrence => occurrence.recurring_transaction_id),
  );
  return records
    .filter(record => record.next_due_date !== null || dueIds.has(record.id))
    .sort((left, right) =>
      (left.next_due_date ?? '').localeCompare(right.next_due_date ?? ''),
    );
}
