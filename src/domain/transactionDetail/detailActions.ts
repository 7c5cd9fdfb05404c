import type {Role} from '../../types/api.generated';
import type {PermittedActions} from '../transactions/transactionActions';
import type {TransactionView} from '../transactions/transactionView';

export type DetailAction =
  | 'approve'
  | 'reject'
  | 'submit'
  /** An admin's `submit`. */
  | 'save'
  | 'edit'
  /** `edit` after a rejection or a rejected write. */
  | 'fix'
  | 'retry'
  | 'withdraw'
  | 'add_again'
  /** Starts a recurring transaction. */
  | 'repeat'
  | 'correct'
  /** Opens a blank form with the same date. */
  | 'add_another'
  | 'done'
  | 'delete'
  /** `delete` for a transaction that the server does not have. */
  | 'discard'
  | 'discard_changes';

export interface DetailActions {
  /** The next step, with the main action last. */
  footer: DetailAction[];
  /** Every other permitted action. */
  menu: DetailAction[];
}

interface ActionLayoutContext {
  role: Role;
  /** Queued changes are being sent now, so the queued state is transient. */
  isSending: boolean;
  /** The screen follows the form that saved the transaction. */
  isJustSaved: boolean;
}

function listActions(
  transaction: TransactionView,
  permitted: PermittedActions,
  role: Role,
): DetailAction[] {
  const needsFix = ['rejected', 'sync_failed'].includes(
    transaction.display_status,
  );
  const canManageApproved =
    role === 'admin' && transaction.display_status === 'approved';
  const actions: (DetailAction | false)[] = [
    'add_again',
    canManageApproved && 'repeat',
    canManageApproved && permitted.canDelete && 'correct',
    permitted.canEdit && (needsFix ? 'fix' : 'edit'),
    permitted.canSubmit && (role === 'admin' ? 'save' : 'submit'),
    permitted.canRetry && 'retry',
    permitted.canWithdraw && 'withdraw',
    permitted.canReject && 'reject',
    // In a closed period, where `canApprove` is false, this action offers to reopen it.
    permitted.canReject && 'approve',
    permitted.canDiscardChanges && 'discard_changes',
    permitted.canDelete && (transaction.id === null ? 'discard' : 'delete'),
  ];
  return actions.filter(action => action !== false);
}

function listNextSteps(
  transaction: TransactionView,
  permitted: PermittedActions,
  isSending: boolean,
): DetailAction[] {
  if (transaction.display_status === 'sync_failed') {
    return ['discard', 'discard_changes', permitted.canEdit ? 'fix' : 'retry'];
  }
  if (transaction.status === 'draft') {
    return ['edit', 'submit', 'save'];
  }
  if (transaction.display_status === 'queued') {
    return isSending ? [] : ['discard', 'discard_changes', 'edit'];
  }
  return ['withdraw', 'fix', 'reject', 'approve'];
}

/** Distributes the permitted actions between the detail screen's footer and its menu. */
export function arrangeDetailActions(
  transaction: TransactionView,
  permitted: PermittedActions,
  {role, isSending, isJustSaved}: ActionLayoutContext,
): DetailActions {
  const actions = listActions(transaction, permitted, role);
  if (isJustSaved && !transaction.sync_error) {
    return {footer: ['add_another', 'done'], menu: actions};
  }
  const footer = listNextSteps(transaction, permitted, isSending).filter(
    action => actions.includes(action),
  );
  return {footer, menu: actions.filter(action => !footer.includes(action))};
}
