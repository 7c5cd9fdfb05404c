import {getAttachmentFileName} from '../../domain/attachments/attachments';
import type {LocalAttachment} from '../../domain/attachments/attachments';
import type {FileLocation} from '../../platform/storage';

/** Holds every copy of the server's files, and is erased when a session ends. */
export const DOWNLOAD_DIRECTORY: FileLocation = {
  area: 'cache',
  path: 'downloads',
};

export function joinPath(directory: FileLocation, name: string): FileLocation {
  return {...directory, path: `${directory.path}/${name}`};
}

export const EXPORT_DIRECTORY = joinPath(DOWNLOAD_DIRECTORY, 'exports');
export const IMPORT_DIRECTORY = joinPath(DOWNLOAD_DIRECTORY, 'imports');

export function getOutboxDirectory(userId: string): FileLocation {
  return {area: 'documents', path: `outbox/${userId}`};
}

export function getOutboxFileLocation(
  userId: string,
  attachment: LocalAttachment,
): FileLocation {
  return joinPath(
    getOutboxDirectory(userId),
    getAttachmentFileName(attachment),
  );
}

export function getMediaLocation(attachment: LocalAttachment): FileLocation {
  return joinPath(
    DOWNLOAD_DIRECTORY,
    `media/${getAttachmentFileName(attachment)}`,
  );
}

export function getThumbnailLocation({id}: LocalAttachment): FileLocation {
  return joinPath(DOWNLOAD_DIRECTORY, `thumbnails/${id}.jpg`);
}
