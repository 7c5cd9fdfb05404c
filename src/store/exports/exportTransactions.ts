import {shareExport} from '../../services/downloads';
import type {ExportOptions, SharedExport} from '../../services/downloads';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

export function exportTransactions(
  options: ExportOptions,
): AppThunk<Promise<SharedExport | 'cancelled'>> {
  return async (_dispatch, _getState, services) => {
    try {
      return await shareExport(
        services.platform,
        requireActiveSession(services).apiSession,
        options,
      );
    } catch (error) {
      if (options.signal?.aborted) {
        return 'cancelled';
      }
      throw error;
    }
  };
}
