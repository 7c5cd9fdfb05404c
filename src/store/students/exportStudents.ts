import {shareDownload} from '../../services/downloads';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

export function exportStudents(): AppThunk {
  return async (_dispatch, getState, services) => {
    await shareDownload(
      services.platform,
      requireActiveSession(services).apiSession,
      {method: 'get', url: '/exports/students'},
      {format: 'xlsx', fileBaseName: `ledgerline-students-${getState().today}`},
    );
  };
}
