import {shareExport} from '../../services/downloads';
import type {ExportOptions} from '../../services/downloads';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

export function exportTransactions(
  options: ExportOptions,
): AppThunk<Promise<'downloaded' | 'cancelled'>> {
  return async (_dispatch, _getState, services) => {
    try {
      await shareExport(
        services.platform,
        requireActiveSession(services).apiSession,
        options,
      );
      return 'downloaded';
    } catch (error) {
      if (options.signal?.aborted) {
        return 'cancelled';
      }
      throw error;
    }
  };
}
