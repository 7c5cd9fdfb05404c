import type {SpreadsheetPicker} from '../../../src/platform/imports';
import {openFileChooser} from './fileChooser';

export const spreadsheetPicker: SpreadsheetPicker = {
  async pickSpreadsheet(maxBytes) {
    const [file] = await openFileChooser();
    if (file === undefined) {
      return {status: 'cancelled'};
    }
    return file.size > maxBytes
      ? {status: 'too_large'}
      : {status: 'picked', name: file.name, uri: URL.createObjectURL(file)};
  },
};
