import type {
  CorrectTransactionRequest,
  FieldChange,
} from '../../types/api.generated';
import type {ApiFailure} from '../failure';
import type {EditableField} from '../transactions/transactionValues';
import type {TransactionDetailView} from '../transactions/transactionView';

/** An approved transaction that the server has. */
export type CorrectionOriginal = TransactionDetailView & {id: string};

/** The `Pick` fails to compile if the correction request lacks a field of the form. */
export function toChangedFields(
  changes: FieldChange[],
): Pick<CorrectTransactionRequest, EditableField> {
  return Object.fromEntries(changes.map(({field, to}) => [field, to]));
}

/** Says who has deleted or corrected `original`, or returns null if it is still approved. */
export function findCorrectionConflict(
  original: TransactionDetailView,
): ApiFailure | null {
  const event = original.status_events.at(-1);
  if (event?.to_status !== 'deleted') {
    return null;
  }
  return {
    code: 'status_conflict',
    status: null,
    conflict: {
      field: original.replaced_by ? 'replaced_by' : 'status',
      current_value: original.replaced_by?.number.toString() ?? 'deleted',
      changed_by_name: event.actor_name,
    },
  };
}
