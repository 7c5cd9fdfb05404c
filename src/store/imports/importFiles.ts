import {v4 as generateUuid} from 'uuid';
import {UNKNOWN_MIME} from '../../domain/attachments/pickedFiles';
import {
  ApiError,
  createLocalFailure,
  getDataOrThrow,
} from '../../domain/failure';
import {IMPORT_TIMEOUT_MS, MAX_IMPORT_BYTES} from '../../domain/imports/limits';
import {downloadFile} from '../../services/downloads';
import {logRejections} from '../../services/errorReporting';
import {
  EXPORT_DIRECTORY,
  IMPORT_DIRECTORY,
  joinPath,
} from '../../services/storage/fileLocations';
import type {ImportKind, ImportPreview} from '../../types/api.generated';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

export interface UploadProgress {
  fileName: string;
  /** From 0 to 1. At 1 the server is reading the file. */
  sentRatio: number;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

/** Opens the file picker and uploads the chosen file. Resolves with null if either is cancelled. */
export function pickAndUploadFile(
  kind: ImportKind,
  {signal, onProgress}: UploadOptions,
): AppThunk<Promise<ImportPreview | null>> {
  return async (_dispatch, _getState, services) => {
    const {spreadsheetPicker, fileStore} = services.platform;
    const {apiSession} = requireActiveSession(services);
    const file = await spreadsheetPicker.pickSpreadsheet(MAX_IMPORT_BYTES);
    if (file.status === 'cancelled') {
      return null;
    }
    if (file.status === 'too_large') {
      throw new ApiError(createLocalFailure('file_too_large'));
    }

    onProgress({fileName: file.name, sentRatio: 0});
    const location = joinPath(IMPORT_DIRECTORY, generateUuid());
    await fileStore.importFile(file.uri, location);
    try {
      const result = await apiSession.sendRequest<ImportPreview>({
        method: 'post',
        url: '/imports',
        params: {kind},
        data: await fileStore.createUploadBody(
          location,
          UNKNOWN_MIME,
          file.name,
        ),
        timeout: IMPORT_TIMEOUT_MS,
        signal,
        onUploadProgress: ({progress = 0}) =>
          onProgress({fileName: file.name, sentRatio: progress}),
      });
      return signal.aborted ? null : getDataOrThrow(result);
    } finally {
      await logRejections(services.logger, 'Removing an uploaded file', [
        fileStore.removePath(location),
      ]);
    }
  };
}

export function shareExampleFile(kind: ImportKind, fileName: string): AppThunk {
  return async (_dispatch, _getState, services) => {
    const destination = joinPath(EXPORT_DIRECTORY, fileName);
    getDataOrThrow(
      await downloadFile(
        services.platform,
        requireActiveSession(services).apiSession,
        {method: 'get', url: '/imports/example', params: {kind}},
        {destination},
      ),
    );
    await services.platform.shareSheet.shareFile(destination, 'text/csv');
  };
}
