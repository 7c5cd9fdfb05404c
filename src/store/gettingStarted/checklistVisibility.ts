import {v4 as generateUuid} from 'uuid';
import {logRejections} from '../../services/errorReporting';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';
import {schoolApi} from '../school/schoolApi';

/** This phone's preference overrides `settings.shows_getting_started`, unless it is null. */
export function readChecklistPreference(): AppThunk<Promise<boolean | null>> {
  return async (_dispatch, _getState, {activeSession}) =>
    (await activeSession?.userStorage.isChecklistShown.read()) ?? null;
}

/** Hides the checklist on this phone and, if the request succeeds, on the others. */
export function dismissChecklist(): AppThunk {
  return async (dispatch, _getState, services) => {
    const {userStorage} = requireActiveSession(services);
    await logRejections(services.logger, 'dismissChecklist', [
      userStorage.isChecklistShown.write(false),
    ]);
    await dispatch(
      schoolApi.endpoints.updateSettings.initiate({
        shows_getting_started: false,
        submissionId: generateUuid(),
      }),
    );
  };
}
