import {v4 as generateUuid} from 'uuid';
import {getAttachmentFileName} from '../../domain/attachments/attachments';
import type {LocalAttachment} from '../../domain/attachments/attachments';
import {validatePickedFile} from '../../domain/attachments/pickedFiles';
import type {PickedFileError} from '../../domain/attachments/pickedFiles';
import {listLocalAttachments} from '../../domain/outbox/outbox';
import type {Outbox} from '../../domain/outbox/outbox';
import type {PickedFile} from '../../platform/attachments';
import type {AppPlatform} from '../../platform/platform';
import type {FileStore} from '../../platform/storage';
import {logRejections} from '../errorReporting';
import {
  getMediaLocation,
  getOutboxDirectory,
  getOutboxFileLocation,
  joinPath,
} from '../storage/fileLocations';

export interface ImportResult {
  attachments: LocalAttachment[];
  errors: PickedFileError[];
}

/** Moves the valid `files` from the picker's temporary directory to durable storage. */
export async function importPickedFiles(
  fileStore: FileStore,
  userId: string,
  files: PickedFile[],
): Promise<ImportResult> {
  const result: ImportResult = {attachments: [], errors: []};
  for (const file of files) {
    const error = validatePickedFile(file);
    if (error) {
      result.errors.push(error);
      continue;
    }
    const attachment = {id: generateUuid(), mime: file.mime, bytes: file.bytes};
    await fileStore.importFile(
      file.uri,
      getOutboxFileLocation(userId, attachment),
    );
    result.attachments.push(attachment);
  }
  return result;
}

/**
 * Removes the files that `previous` needed and `current` does not. An uploaded file moves to the
 * media cache, which avoids its download. Never rejects: `removeOrphanedFiles` finds any remainder.
 */
export async function releaseUnusedFiles(
  {fileStore, logger}: AppPlatform,
  userId: string,
  previous: Outbox,
  current: Outbox,
): Promise<void> {
  const usedIds = new Set(listLocalAttachments(current).map(({id}) => id));
  const unusedAttachments = listLocalAttachments(previous).filter(
    ({id}) => !usedIds.has(id),
  );
  await logRejections(
    logger,
    'releaseUnusedFiles',
    unusedAttachments.map(async attachment => {
      const location = getOutboxFileLocation(userId, attachment);
      const uploaded = current.uploadedAttachments[attachment.id];
      const uri = await fileStore.findFileUri(location);
      if (uploaded && uri !== null) {
        await fileStore.importFile(uri, getMediaLocation(uploaded));
      }
      await fileStore.removePath(location);
    }),
  );
}

/** Removes each of the user's outbox files that is not in `usedAttachments`. */
export async function removeOrphanedFiles(
  fileStore: FileStore,
  userId: string,
  usedAttachments: LocalAttachment[],
): Promise<void> {
  const directory = getOutboxDirectory(userId);
  const usedNames = new Set(usedAttachments.map(getAttachmentFileName));
  for (const name of await fileStore.listFileNames(directory)) {
    if (!usedNames.has(name)) {
      await fileStore.removePath(joinPath(directory, name));
    }
  }
}
