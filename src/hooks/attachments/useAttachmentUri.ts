import type {
  AttachmentSize,
  AttachmentView,
} from '../../domain/attachments/attachments';
import {attachmentsApi} from '../../store/attachments/attachmentsApi';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';
import type {QueryState} from '../useQueryState';

/** Returns the URI of a local file, which is downloaded once if necessary. */
export function useAttachmentUri(
  attachment: AttachmentView,
  size: AttachmentSize = 'original',
): QueryState<string> {
  // A form keeps its views, but the file of a local one moves when its upload completes.
  const uploaded = useAppSelector(
    state => state.outbox.stored.uploadedAttachments[attachment.id],
  );
  const {id, mime, bytes, media_public_id} = uploaded ?? attachment;
  const query = attachmentsApi.useGetAttachmentUriQuery({
    id,
    mime,
    bytes,
    media_public_id,
    size,
  });
  return useQueryState(query, query.currentData);
}
