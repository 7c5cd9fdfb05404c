// Only the first-run set-up shows the checklist, so an established school never loads its data.
import {logRejections} from '../../services/errorReporting';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

export function readChecklistVisibility(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {activeSession}) =>
    (await activeSession?.userStorage.isChecklistShown.read()) ?? false;
}

/** A storage failure is only logged. */
export function storeChecklistVisibility(isShown: boolean): AppThunk {
  return async (_dispatch, _getState, services) => {
    const {userStorage} = requireActiveSession(services);
    await logRejections(services.logger, 'storeChecklistVisibility', [
      userStorage.isChecklistShown.write(isShown),
    ]);
  };
}
