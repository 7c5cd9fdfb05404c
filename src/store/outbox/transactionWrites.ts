import type {Outbox} from '../../domain/outbox/outbox';
import {
  changeStatus,
  clearSyncError,
  discardFailedChanges,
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
  return changeOutbox(outbox => discardFailedChanges(outbox, view.client_id));
}
