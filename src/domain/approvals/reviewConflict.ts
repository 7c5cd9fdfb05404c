import type {Conflict, TransactionDetail} from '../../types/api.generated';

/** Describes the change that made a review of `transaction` fail. */
export function getReviewConflict(transaction: TransactionDetail): Conflict {
  return {
    field: 'status',
    current_value: transaction.status,
    changed_by_name: transaction.status_events.at(-1)?.actor_name ?? null,
  };
}
