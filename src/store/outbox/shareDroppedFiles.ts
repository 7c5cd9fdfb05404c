import type {DroppedChange} from '../../domain/outbox/outbox';
import {shareAttachment} from '../attachments/shareAttachment';
import type {AppThunk} from '../rootReducer';

/** Opens the share sheet for each file of `change`. The originals are kept, since sharing can be cancelled. */
export function shareDroppedFiles(change: DroppedChange): AppThunk {
  return async dispatch => {
    for (const attachment of change.addedAttachments) {
      await dispatch(shareAttachment(attachment));
    }
  };
}
