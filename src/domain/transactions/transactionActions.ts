import type {User} from '../../types/api.generated';
import type {TransactionView} from './transactionView';

export interface PermittedActions {
  canEdit: boolean;
  canSubmit: boolean;
  canWithdraw: boolean;
  canDelete: boolean;
  /** Send the refused changes again, unmodified. */
  canRetry: boolean;
  /** Drop the refused changes and keep the server's record. */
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

function getUnsentActions(transaction: TransactionView): PermittedActions {
  const {status} = transaction;
  const hasFailed = transaction.display_status === 'sync_failed';
  return {
    ...NO_ACTIONS,
    canEdit: status !== 'deleted' && !transaction.may_be_locked,
    canSubmit: status === 'draft' && !hasFailed,
    canDelete: status !== 'deleted',
    canRetry: hasFailed,
    canDiscardChanges: hasFailed && transaction.id !== null,
  };
}

/** Decides which actions to offer. The server enforces the same rules. */
export function getPermittedActions(
  transaction: TransactionView,
  {user, closedThroughDate, isCreatorActive}: ActionContext,
): PermittedActions {
  const {status} = transaction;
  if (transaction.display_status !== status) {
    return getUnsentActions(transaction);
  }
  const isOwn = transaction.created_by === user.id;
  const isAdmin = user.role === 'admin';
  const isEditable = status === 'draft' || status === 'rejected';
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
