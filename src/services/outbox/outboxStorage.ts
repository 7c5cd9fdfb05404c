import {isPlainObject} from '@reduxjs/toolkit';
import {EMPTY_OUTBOX, listLocalAttachments} from '../../domain/outbox/outbox';
import type {Outbox} from '../../domain/outbox/outbox';
import type {AppPlatform} from '../../platform/platform';
import {reportError} from '../errorReporting';
import {getUserKey} from '../storage/deviceStorage';
import {getOutboxDirectory} from '../storage/fileLocations';
import {OUTBOX_MIGRATIONS} from '../storage/migrations';
import {parseVersioned, serializeVersioned} from '../storage/storedValue';
import type {EnqueueTask} from '../taskQueue';
import {releaseUnusedFiles, removeOrphanedFiles} from './outboxFiles';

interface OutboxStorageOptions {
  platform: AppPlatform;
  userId: string;
  enqueueTask: EnqueueTask;
  /** Receives each outbox after it is on disk. */
  onStored: (outbox: Outbox) => void;
  onUnreadable: () => void;
}

export interface OutboxStorage {
  /** Applies `change` to the stored outbox atomically. Rejects, changing nothing, if storage fails. */
  updateOutbox(change: (outbox: Outbox) => Outbox): Promise<Outbox>;
  /** Removes the files that the outbox does not refer to. No form may be open. */
  removeUnusedFiles(): Promise<void>;
  /** Removes the outbox, its backup and its files. */
  removeOutbox(): Promise<void>;
}

function parseOutbox(text: string): Outbox {
  const outbox = parseVersioned(text, OUTBOX_MIGRATIONS) as Outbox;
  if (!isPlainObject(outbox.entries)) {
    throw new Error('outbox.entries is not an object');
  }
  return outbox;
}

export function createOutboxStorage({
  platform,
  userId,
  enqueueTask,
  onStored,
  onUnreadable,
}: OutboxStorageOptions): OutboxStorage {
  const {keyValueStore, fileStore, logger} = platform;
  const outboxKey = getUserKey(userId, 'outbox');
  const backupKey = getUserKey(userId, 'outbox-unreadable');

  /** Keeps `text` for recovery, and lets the user continue with an empty outbox. */
  async function moveToBackup(text: string) {
    const earlierBackups = (await keyValueStore.getItem(backupKey)) ?? '';
    await keyValueStore.setItem(backupKey, `${earlierBackups}${text}\n`);
    await keyValueStore.removeItem(outboxKey);
    onUnreadable();
  }

  async function readOutbox(): Promise<Outbox> {
    const text = await keyValueStore.getItem(outboxKey);
    if (text === null) {
      return EMPTY_OUTBOX;
    }
    try {
      return parseOutbox(text);
    } catch (error) {
      reportError(logger, 'parseOutbox', error);
      await moveToBackup(text);
      return EMPTY_OUTBOX;
    }
  }

  return {
    updateOutbox: change =>
      enqueueTask(async () => {
        const previous = await readOutbox();
        const current = change(previous);
        if (current !== previous) {
          await keyValueStore.setItem(
            outboxKey,
            serializeVersioned(current, OUTBOX_MIGRATIONS),
          );
          await releaseUnusedFiles(platform, userId, previous, current);
        }
        onStored(current);
        return current;
      }),

    removeOutbox: () =>
      enqueueTask(async () => {
        await keyValueStore.removeItem(outboxKey);
        await keyValueStore.removeItem(backupKey);
        await fileStore.removePath(getOutboxDirectory(userId));
      }),

    removeUnusedFiles: () =>
      enqueueTask(async () => {
        const usedAttachments = listLocalAttachments(await readOutbox());
        // Any file may belong to an unreadable outbox.
        if ((await keyValueStore.getItem(backupKey)) === null) {
          await removeOrphanedFiles(fileStore, userId, usedAttachments);
        }
      }),
  };
}
