import type {Student} from '../../types/api.generated';
import type {
  TransactionReference,
  TransactionView,
} from '../transactions/transactionView';
import {isAllocatedTo} from './studentRecords';

export interface UnsubmittedPaymentView extends TransactionReference {
  amount_minor: number;
  status: 'draft' | 'rejected' | 'sync_failed';
}

/** Returns a payment that the user has entered for `student`, but that awaits their action. */
export function findUnsubmittedPayment(
  student: Student,
  unsentViews: TransactionView[],
): UnsubmittedPaymentView | undefined {
  const unsent = unsentViews.find(
    view =>
      view.type === 'income' &&
      isAllocatedTo(view, student.id) &&
      (view.status === 'draft' || view.sync_error),
  );
  if (unsent) {
    return {...unsent, status: unsent.sync_error ? 'sync_failed' : 'draft'};
  }
  const stored = student.unsubmitted_payment;
  // An unsent change has submitted, deleted or reallocated it.
  if (!stored || unsentViews.some(({id}) => id === stored.id)) {
    return undefined;
  }
  return {...stored, status: stored.is_rejected ? 'rejected' : 'draft'};
}
