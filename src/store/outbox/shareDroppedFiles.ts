import type {DroppedChange} from '../../domain/outbox/outbox';
import {
  getMediaLocation,
  getOutboxFileLocation,
} from '../../services/storage/fileLocations';
import type {AppThunk} from '../rootReducer';

/** Opens the share sheet for each file of `change`. The originals are kept, since sharing can be cancelled. */
export function shareDroppedFiles(change: DroppedChange): AppThunk {
  return async (_dispatch, _getState, {platform}) => {
    const userId = change.transaction.created_by;
    for (const attachment of change.addedAttachments) {
      const cacheLocation = getMediaLocation(attachment);
      await platform.fileStore.copyFile(
        getOutboxFileLocation(userId, attachment),
        cacheLocation,
      );
      await platform.shareSheet.shareFile(cacheLocation, attachment.mime);
    }
  };
}
