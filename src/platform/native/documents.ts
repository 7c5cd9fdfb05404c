import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerOptionsBase,
  type DocumentPickerResponse,
  type FileToCopy,
} from '@react-native-documents/picker';
import {getErrorProperty} from './errors';

/** Resolves with null if the user cancels. */
export async function openDocumentPicker(
  options: DocumentPickerOptionsBase,
): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick(options);
    return document;
  } catch (error) {
    if (getErrorProperty(error, 'code') === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the copy's URI. On Android a picked URI belongs to a content provider and is readable only briefly. */
export async function copyToCache(file: FileToCopy): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [file],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${file.uri} failed: ${copy.copyError}`);
  }
  return copy.localUri;
}
