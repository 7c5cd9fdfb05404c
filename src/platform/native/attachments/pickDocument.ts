import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {PickedFile, PickResult} from '../../attachments';
import {getErrorProperty} from '../errors';
import {inspectFile} from './inspectFile';

/** On Android the picked URI belongs to a content provider and is readable only briefly. */
async function copyToCache(
  document: DocumentPickerResponse,
): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: 'document.pdf'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${document.uri} failed: ${copy.copyError}`);
  }
  return {...(await inspectFile(copy.localUri)), imageSize: null};
}

/** Picks one PDF, because the system picker cannot limit a multiple selection. */
export async function pickDocument(): Promise<PickResult> {
  try {
    const [document] = await pick({type: [types.pdf]});
    return {status: 'picked', files: [await copyToCache(document)]};
  } catch (error) {
    if (getErrorProperty(error, 'code') === errorCodes.OPERATION_CANCELED) {
      return {status: 'cancelled'};
    }
    throw error;
  }
}
