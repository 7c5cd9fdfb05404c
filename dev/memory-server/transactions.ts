import {v4 as generateUuid} from 'uuid';
import {removeCaseAndAccents} from '../../src/domain/text';
import {
  getStoredActions,
  isInClosedPeriod,
  type PermittedActions,
} from '../../src/domain/transactions/transactionActions';
import type {
  FieldChange,
  PossibleDuplicate,
  Transaction,
  TransactionDetail,
  TransactionStatus,
  User,
} from '../../src/types/api.generated';
import {getTimestamp} from './clock';
import {ApiError, findById} from './http';
import type {UserContext} from './route';
import type {ServerState} from './state';

export const UNSUBMITTED_FIELDS = {
  submitted_at: null,
  reviewed_by: null,
  reviewed_at: null,
  review_note: null,
};

interface Viewer {
  state: ServerState;
  user: User;
}

export function listVisibleTransactions({state, user}: Viewer): Transaction[] {
  return state.transactions.filter(
    ({created_by}) => user.role === 'admin' || created_by === user.id,
  );
}

export function findVisibleTransaction(context: UserContext): Transaction {
  return findById(listVisibleTransactions(context), context.params.id);
}

/** Ignores the closed period, which `recordChange` reports with its own error code. */
export function isActionPermitted(
  {state, user}: Viewer,
  transaction: Transaction,
  action: keyof PermittedActions,
): boolean {
  return getStoredActions(transaction, {
    user,
    closedThroughDate: null,
    isCreatorActive: findById(state.users, transaction.created_by).active,
  })[action];
}

/** Returns the user's own transaction, whose status must permit `action`. */
export function findOwnTransaction(
  context: UserContext,
  action: 'canEdit' | 'canSubmit' | 'canWithdraw',
): Transaction {
  const transaction = findVisibleTransaction(context);
  if (transaction.created_by !== context.user.id) {
    throw new ApiError('forbidden');
  }
  if (!isActionPermitted(context, transaction, action)) {
    throw new ApiError('status_conflict');
  }
  return transaction;
}

function assertPeriodOpen({settings}: ServerState, date: string) {
  if (isInClosedPeriod(date, settings.closed_through_date)) {
    throw new ApiError('period_closed', 'date');
  }
}

/**
 * Increments the version of `transaction`, and adds a status event if `status`
 * is new. Throws if the totals of a closed period would change.
 */
export function recordChange(
  {state, user}: Viewer,
  transaction: Transaction,
  status: TransactionStatus,
  note: string | null = null,
) {
  const at = getTimestamp(state);
  const previousStatus = transaction.version === 0 ? null : transaction.status;
  if ([previousStatus, status].includes('approved')) {
    assertPeriodOpen(state, transaction.date);
  }
  transaction.status = status;
  transaction.version += 1;
  transaction.updated_at = at;
  if (status === 'draft') {
    Object.assign(transaction, UNSUBMITTED_FIELDS);
  } else if (previousStatus === 'pending') {
    transaction.reviewed_by = user.id;
    transaction.reviewed_at = at;
    transaction.review_note = note;
  } else {
    transaction.submitted_at ??= at;
  }
  if (status !== previousStatus) {
    state.statusEvents.push({
      transactionId: transaction.id,
      event: {
        id: generateUuid(),
        from_status: previousStatus,
        to_status: status,
        actor_id: user.id,
        actor_name: user.display_name,
        note,
        at,
      },
    });
  }
}

export function listStatusEvents(state: ServerState, {id}: Transaction) {
  return state.statusEvents
    .filter(({transactionId}) => transactionId === id)
    .map(({event}) => event);
}

/** Records `changes` under the latest status event. Ignores an empty list. */
export function recordEdit(
  {state, user}: Viewer,
  transaction: Transaction,
  changes: FieldChange[],
) {
  const event = listStatusEvents(state, transaction).at(-1);
  if (event && changes.length > 0) {
    event.edits ??= [];
    event.edits.push({
      actor_id: user.id,
      actor_name: user.display_name,
      at: getTimestamp(state),
      changes,
    });
  }
}

export function isSubmitted({status}: Transaction): boolean {
  return status === 'pending' || status === 'approved';
}

export function findPossibleDuplicate(
  {state, user}: Viewer,
  transaction: Transaction,
): PossibleDuplicate | null {
  const submittedRows = state.transactions.filter(isSubmitted);
  const duplicate = submittedRows.find(
    other =>
      other.id !== transaction.id &&
      other.date === transaction.date &&
      other.amount_minor === transaction.amount_minor &&
      other.currency === transaction.currency &&
      other.category_id === transaction.category_id &&
      (other.type === 'expense' || other.description !== null) &&
      removeCaseAndAccents(other.description ?? '') ===
        removeCaseAndAccents(transaction.description ?? ''),
  );
  if (!duplicate || !isSubmitted(transaction) || user.role !== 'admin') {
    return null;
  }
  const {id, client_id, number, status, created_by_name} = duplicate;
  return {id, client_id, number, status, created_by_name};
}

export function buildDetail(
  viewer: Viewer,
  transaction: Transaction,
): TransactionDetail {
  return {
    ...transaction,
    attachments: viewer.state.mediaFiles
      .filter(({transactionId}) => transactionId === transaction.id)
      .map(({attachment}) => attachment),
    status_events: listStatusEvents(viewer.state, transaction),
    possible_duplicate: findPossibleDuplicate(viewer, transaction),
  };
}
