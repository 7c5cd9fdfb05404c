import {
  listDroppedChanges,
  removeDroppedChange,
} from '../../domain/outbox/droppedChanges';
import type {DroppedChange, Outbox} from '../../domain/outbox/outbox';
import {
  changeStatus,
  clearSyncError,
  discardUnsentChanges,
  getSubmittedStatus,
  saveForm,
} from '../../domain/outbox/userChanges';
import type {CompletedForm} from '../../domain/transactionForm/transactionForm';
import type {
  TransactionReference,
  TransactionView,
} from '../../domain/transactions/transactionView';
import type {User} from '../../types/api.generated';
import {approvalsApi} from '../approvals/approvalsApi';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {clearStoredForm} from '../transactionForm/openForm';

/** Resolves when `change` is on disk. Sending continues in the background. */
function changeOutbox(
  change: (outbox: Outbox, user: User) => Outbox,
): AppThunk {
  return async (_dispatch, getState, services) => {
    const {outboxStorage, replayScheduler} = requireActiveSession(services);
    const {user} = getState().session;
    if (user === null) {
      throw new Error('session.user is null in an active session');
    }
    await outboxStorage.updateOutbox(outbox => change(outbox, user));
    void replayScheduler.replayDueItems();
  };
}

export function saveTransaction(
  form: CompletedForm,
): AppThunk<Promise<TransactionReference>> {
  return async (dispatch, _getState, services) => {
    const session = requireActiveSession(services);
    const now = new Date().toISOString();
    await dispatch(
      changeOutbox((outbox, user) => saveForm(outbox, form, user, now)),
    );
    dispatch(clearStoredForm(session, form));
    return {
      id: form.original?.id ?? null,
      client_id: form.original?.client_id ?? form.formId,
    };
  };
}

export function submitTransaction(view: TransactionView): AppThunk {
  return changeOutbox((outbox, user) =>
    changeStatus(outbox, view, getSubmittedStatus(user.role)),
  );
}

export function withdrawTransaction(view: TransactionView): AppThunk {
  return changeOutbox(outbox => changeStatus(outbox, view, 'draft'));
}

/** Deleting another user's transaction is administration, which needs a connection. */
export function deleteTransaction(
  view: TransactionView,
  reason?: string,
): AppThunk {
  return async (dispatch, getState) => {
    if (view.id === null || view.created_by === getState().session.user?.id) {
      await dispatch(
        changeOutbox(outbox => changeStatus(outbox, view, 'deleted', reason)),
      );
      return;
    }
    const deletion = {id: view.id, expected_status: view.status, reason};
    await dispatch(
      approvalsApi.endpoints.deleteOtherUsersTransaction.initiate(deletion, {
        track: false,
      }),
    ).unwrap();
  };
}

export function retryTransaction(view: TransactionView): AppThunk {
  return changeOutbox(outbox => clearSyncError(outbox, view.client_id));
}

export function discardChanges(view: TransactionView): AppThunk {
  return changeOutbox(outbox => discardUnsentChanges(outbox, view.client_id));
}

/** Also removes the files of `change`. */
export function discardDroppedChange(change: DroppedChange): AppThunk {
  return changeOutbox(outbox => removeDroppedChange(outbox, change.id));
}

/** Resolves with the state of the change just made to `view`, once nothing more can be sent. */
export function waitForOutcome(
  view: TransactionView,
): AppThunk<Promise<'sent' | 'queued' | 'failed'>> {
  return async (_dispatch, getState, services) => {
    const {replayScheduler, apiSession} = requireActiveSession(services);
    const countDroppedChanges = () =>
      listDroppedChanges(getState().outbox.stored, view.client_id).length;
    const droppedCount = countDroppedChanges();
    await replayScheduler.replayDueItems();

    const item = getState().outbox.stored.entries[view.client_id];
    if (
      apiSession.isClosed ||
      item?.error ||
      countDroppedChanges() > droppedCount
    ) {
      return 'failed';
    }
    return item ? 'queued' : 'sent';
  };
}
