import type {ShareSheet} from '../../../src/platform/device';
import {fileStore, getFileName} from './fileStore';

/** Saves the file as a browser download, and copies text to the clipboard. */
export const shareSheet: ShareSheet = {
  async shareFile(location) {
    const uri = await fileStore.findFileUri(location);
    if (uri === null) {
      throw new Error(`No file exists at ${location.area}/${location.path}.`);
    }
    const link = document.createElement('a');
    link.href = uri;
    link.download = getFileName(location.path);
    link.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
};
