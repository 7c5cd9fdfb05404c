import type {
  CompletedForm,
  OpenForm,
} from '../../domain/transactionForm/transactionForm';
import type {AttachmentSource, PickResult} from '../../platform/attachments';
import {logRejections, reportError} from '../../services/errorReporting';
import {importPickedFiles} from '../../services/outbox/outboxFiles';
import type {ImportResult} from '../../services/outbox/outboxFiles';
import {requireActiveSession} from '../appServices';
import type {ActiveSession, AppServices} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {formDefaultsChanged} from '../auth/sessionSlice';

// The stored form is a backup of what is on the screen, so its storage failures are only logged.

type AttachmentPickResult =
  ({status: 'picked'} & ImportResult) | Exclude<PickResult, {status: 'picked'}>;

export function getOpenForm(): AppThunk<OpenForm | null> {
  return (_dispatch, _getState, {activeSession}) =>
    activeSession?.openForm ?? null;
}

/** Ignores a form that has been saved. */
export function storeOpenForm(form: OpenForm): AppThunk {
  return async (_dispatch, getState, services) => {
    const {activeSession, enqueueStorageTask, logger} = services;
    const {lastSavedFormId} = getState().outbox.stored;
    if (activeSession && form.formId !== lastSavedFormId) {
      activeSession.openForm = form;
      await logRejections(logger, 'storeOpenForm', [
        enqueueStorageTask(() =>
          activeSession.userStorage.openForm.write(form),
        ),
      ]);
    }
  };
}

/** Also removes the files that were picked in the form. */
export function discardOpenForm(): AppThunk {
  return async (_dispatch, _getState, services) => {
    const {activeSession, enqueueStorageTask, logger} = services;
    if (activeSession) {
      activeSession.openForm = null;
      await logRejections(logger, 'discardOpenForm', [
        enqueueStorageTask(() => activeSession.userStorage.openForm.remove()),
        activeSession.outboxStorage.removeUnusedFiles(),
      ]);
    }
  };
}

/** Removes the stored copy of a saved form, and makes its choices the next form's defaults. */
export function clearStoredForm(
  session: ActiveSession,
  {values}: CompletedForm,
): AppThunk<void> {
  return (dispatch, getState, {enqueueStorageTask, logger}) => {
    const {userStorage} = session;
    session.openForm = null;
    const tasks = [enqueueStorageTask(() => userStorage.openForm.remove())];
    // After the session has ended, the state no longer holds this user's defaults.
    if (!session.apiSession.isClosed) {
      const formDefaults = {
        type: values.type,
        paymentMethodIds: {
          ...getState().session.formDefaults.paymentMethodIds,
          [values.type]: values.payment_method_id,
        },
      };
      dispatch(formDefaultsChanged(formDefaults));
      tasks.push(
        enqueueStorageTask(() => userStorage.formDefaults.write(formDefaults)),
      );
    }
    void logRejections(logger, 'clearStoredForm', tasks);
  };
}

/** Resolves with true if the app was terminated while the open form's picker was showing. */
export function wasPickInterrupted(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {activeSession}) => {
    const formId = activeSession?.openForm?.formId;
    const pickingFormId = await activeSession?.userStorage.pickingFormId.read();
    return formId !== undefined && formId === pickingFormId;
  };
}

/** Android can terminate the app behind a picker, and then discards the picked file. */
async function runTrackedPicker(
  services: AppServices,
  source: AttachmentSource,
  maxCount: number,
): Promise<PickResult> {
  const {platform, logger} = services;
  const {openForm, userStorage} = requireActiveSession(services);
  if (openForm) {
    await logRejections(logger, 'runTrackedPicker', [
      userStorage.pickingFormId.write(openForm.formId),
    ]);
  }
  const result = await platform.attachmentPicker.pickFiles(source, maxCount);
  await logRejections(logger, 'runTrackedPicker', [
    userStorage.pickingFormId.remove(),
  ]);
  return result;
}

/** Never rejects. */
export function pickAttachments(
  source: AttachmentSource,
  maxCount: number,
): AppThunk<Promise<AttachmentPickResult>> {
  return async (_dispatch, _getState, services) => {
    const {fileStore} = services.platform;
    try {
      const {userId} = requireActiveSession(services);
      const result = await runTrackedPicker(services, source, maxCount);
      if (result.status !== 'picked') {
        return result;
      }
      // Older Android pickers ignore the selection limit.
      const files = result.files.slice(0, maxCount);
      return {
        status: 'picked',
        ...(await importPickedFiles(fileStore, userId, files)),
      };
    } catch (error) {
      reportError(services.logger, 'pickAttachments', error);
      return {status: 'failed'};
    }
  };
}
