import type {
  AttachmentSize,
  AttachmentView,
} from '../../domain/attachments/attachments';
import {createLocalFailure} from '../../domain/failure';
import type {ApiResult} from '../../domain/failure';
import type {FileLocation, FileStore} from '../../platform/storage';
import {SESSION_ENDED_RESULT} from '../../services/apiSession';
import {downloadFile} from '../../services/downloads';
import {reportError} from '../../services/errorReporting';
import {
  getMediaLocation,
  getOutboxFileLocation,
  getThumbnailLocation,
} from '../../services/storage/fileLocations';
import type {AppServices} from '../appServices';
import {baseApi, getServices, provideTagOnFailure} from '../baseApi';

type AttachmentFile = Pick<
  AttachmentView,
  'id' | 'mime' | 'bytes' | 'media_public_id'
> & {size?: AttachmentSize};

async function findFile(
  fileStore: FileStore,
  location: FileLocation,
): Promise<ApiResult<string>> {
  const uri = await fileStore.findFileUri(location);
  return uri === null
    ? {error: createLocalFailure('file_missing')}
    : {data: uri};
}

/** An original that is already on the phone also serves as its thumbnail. */
async function loadAttachmentUri(
  {platform, activeSession}: AppServices,
  attachment: AttachmentFile,
): Promise<ApiResult<string>> {
  const {media_public_id} = attachment;
  if (activeSession === null) {
    return SESSION_ENDED_RESULT;
  }
  if (media_public_id === null) {
    return findFile(
      platform.fileStore,
      getOutboxFileLocation(activeSession.userId, attachment),
    );
  }
  const isThumbnail = attachment.size === 'thumbnail';
  const original = getMediaLocation(attachment);
  const destination = isThumbnail ? getThumbnailLocation(attachment) : original;
  const cachedUri =
    (await platform.fileStore.findFileUri(destination)) ??
    (await platform.fileStore.findFileUri(original));
  if (cachedUri !== null) {
    return {data: cachedUri};
  }
  const download = await downloadFile(
    platform,
    activeSession.apiSession,
    {
      method: 'get',
      url: '/media/{media_public_id}',
      pathParams: {media_public_id},
      params: isThumbnail ? {size: 'thumbnail'} : undefined,
    },
    {destination},
  );
  return download.error ? download : findFile(platform.fileStore, destination);
}

export const attachmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAttachmentUri: build.query<string, AttachmentFile>({
      queryFn(attachment, queryApi) {
        const services = getServices(queryApi);
        return loadAttachmentUri(services, attachment).catch(
          (error: unknown) => ({
            error: reportError(services.logger, 'loadAttachmentUri', error),
          }),
        );
      },
      providesTags: provideTagOnFailure,
    }),
  }),
});
