import type {Outbox} from '../../domain/outbox/outbox';
import {logRejections, reportError} from '../../services/errorReporting';
import type {ActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {outboxReadFailed} from './outboxSlice';

function removeServerIds(outbox: Outbox): Outbox {
  return {...outbox, createdTransactionIds: {}, uploadedAttachments: {}};
}

/** Loads the user's outbox and open form, and removes what neither of them refers to. Never rejects. */
export function loadOutbox(session: ActiveSession): AppThunk {
  return async (dispatch, getState, {enqueueStorageTask, logger}) => {
    const {userStorage, outboxStorage} = session;
    const form = await enqueueStorageTask(() => userStorage.openForm.read());
    // After a failed read, the next change reads again.
    const outbox = await outboxStorage
      .updateOutbox(stored => stored)
      .catch((error: unknown) => {
        reportError(logger, 'loadOutbox', error);
        return null;
      });
    // The app can be terminated between saving a form and removing its stored copy.
    session.openForm = form?.formId === outbox?.lastSavedFormId ? null : form;

    // A restored form, or a screen behind the unlock screen, may still hold local ids and files.
    const isInUse =
      session.openForm !== null || getState().session.status === 'relocked';
    if (outbox === null) {
      dispatch(outboxReadFailed());
    } else if (!isInUse) {
      void logRejections(logger, 'Removing unused outbox data', [
        enqueueStorageTask(() => userStorage.openForm.remove()),
        outboxStorage.updateOutbox(removeServerIds),
        outboxStorage.removeUnusedFiles(),
      ]);
    }
  };
}
