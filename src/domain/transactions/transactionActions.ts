import type {TransactionStatus, User} from '../../types/api.generated';
import type {LocalTransaction, TransactionView} from './transactionView';

export interface PermittedActions {
  canEdit: boolean;
  canSubmit: boolean;
  canWithdraw: boolean;
  canDelete: boolean;
  /** Whether the changes that the server rejected can be resent unmodified. */
  canRetry: boolean;
  /** Whether the unsent changes can be discarded in favour of the server's record. */
  canDiscardChanges: boolean;
  canApprove: boolean;
  canReject: boolean;
}

interface ActionContext {
  user: Pick<User, 'id' | 'role'>;
  closedThroughDate: string | null;
  isCreatorActive: boolean;
}

const NO_ACTIONS: PermittedActions = {
  canEdit: false,
  canSubmit: false,
  canWithdraw: false,
  canDelete: false,
  canRetry: false,
  canDiscardChanges: false,
  canApprove: false,
  canReject: false,
};

export function isInClosedPeriod(
  date: string,
  closedThroughDate: string | null,
): boolean {
  return closedThroughDate !== null && date <= closedThroughDate;
}

export function isEditableStatus(status: TransactionStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

function getUnsentActions(transaction: TransactionView): PermittedActions {
  const {status} = transaction;
  const hasFailed = transaction.display_status === 'sync_failed';
  return {
    ...NO_ACTIONS,
    canEdit: status !== 'deleted' && !transaction.may_be_locked,
    canSubmit: status === 'draft' && !hasFailed,
    canDelete: status !== 'deleted',
    canRetry: hasFailed,
    canDiscardChanges:
      transaction.id !== null && (hasFailed || !transaction.may_be_locked),
  };
}

/** Returns the actions that the server permits on a transaction that it has stored. */
export function getStoredActions(
  transaction: LocalTransaction,
  {user, closedThroughDate, isCreatorActive}: ActionContext,
): PermittedActions {
  const {status} = transaction;
  const isOwn = transaction.created_by === user.id;
  const isAdmin = user.role === 'admin';
  const isEditable = isEditableStatus(status);
  const isOpen = !isInClosedPeriod(transaction.date, closedThroughDate);
  const canReview = isAdmin && !isOwn && status === 'pending';
  return {
    ...NO_ACTIONS,
    canEdit: isOwn && isEditable,
    canSubmit: isOwn && status === 'draft',
    canWithdraw: isOwn && status === 'pending',
    canDelete: isEditable
      ? isOwn || (isAdmin && !isCreatorActive)
      : isAdmin && status === 'approved' && isOpen,
    canApprove: canReview && isOpen,
    canReject: canReview,
  };
}

/** Returns the actions that the app offers for `transaction`. */
export function getPermittedActions(
  transaction: TransactionView,
  context: ActionContext,
): PermittedActions {
  return transaction.display_status === transaction.status
    ? getStoredActions(transaction, context)
    : getUnsentActions(transaction);
}
