import type {AttachmentView} from '../../domain/transactions/attachments';
import {mediaApi} from '../../store/api/mediaApi';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../data/queryState';
import type {QueryState} from '../data/queryState';

/** Returns the URI of a local file, which is downloaded once if necessary. */
export function useAttachmentUri(
  attachment: AttachmentView,
): QueryState<string> {
  // A form keeps its views, but the file of a local one moves when its upload completes.
  const uploaded = useAppSelector(
    state => state.outbox.stored.uploadedAttachments[attachment.id],
  );
  const {id, mime, bytes, media_public_id} = uploaded ?? attachment;
  const query = mediaApi.useGetAttachmentUriQuery({
    id,
    mime,
    bytes,
    media_public_id,
  });
  return useQueryState(query, query.currentData);
}
