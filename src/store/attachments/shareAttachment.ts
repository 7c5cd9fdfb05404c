import type {LocalAttachment} from '../../domain/attachments/attachments';
import {
  getMediaLocation,
  getOutboxFileLocation,
} from '../../services/storage/fileLocations';
import {requireActiveSession} from '../appServices';
import type {AppThunk} from '../rootReducer';

/** Opens the share sheet for an attachment that is unsent or downloaded. */
export function shareAttachment(attachment: LocalAttachment): AppThunk {
  return async (_dispatch, getState, services) => {
    const {fileStore, shareSheet} = services.platform;
    const {userId} = requireActiveSession(services);
    const {uploadedAttachments} = getState().outbox.stored;
    const cacheLocation = getMediaLocation(
      uploadedAttachments[attachment.id] ?? attachment,
    );
    // Android shares only files in the cache.
    if ((await fileStore.findFileUri(cacheLocation)) === null) {
      await fileStore.copyFile(
        getOutboxFileLocation(userId, attachment),
        cacheLocation,
      );
    }
    await shareSheet.shareFile(cacheLocation, attachment.mime);
  };
}
