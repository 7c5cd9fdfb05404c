import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import type {TemporaryServer} from '../../dev/support/temporaryServer';

/** Deletes every receipt's file from the server's disk, and keeps the attachments. */
export function deleteReceiptFiles(server: TemporaryServer): Promise<void> {
  return rm(join(server.config.mediaDirectory, 'receipts'), {recursive: true});
}
