import {types} from '@react-native-documents/picker';
import type {SpreadsheetPicker} from '../../imports';
import {copyToCache, openDocumentPicker} from '../documents';

export const spreadsheetPicker: SpreadsheetPicker = {
  async pickSpreadsheet(maxBytes) {
    // On Android, a Google Sheets document is a virtual file, which its provider converts.
    const document = await openDocumentPicker({allowVirtualFiles: true});
    if (document === null) {
      return {status: 'cancelled'};
    }
    if (document.size !== null && document.size > maxBytes) {
      return {status: 'too_large'};
    }
    const uri = await copyToCache({
      uri: document.uri,
      fileName: 'spreadsheet',
      convertVirtualFileToType: document.isVirtual ? types.xlsx : undefined,
    });
    return {status: 'picked', name: document.name ?? 'spreadsheet', uri};
  },
};
