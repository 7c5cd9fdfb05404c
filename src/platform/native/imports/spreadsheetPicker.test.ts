import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {spreadsheetPicker} from './spreadsheetPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {xlsx: 'xlsx-type'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const MAX_BYTES = 100;
const sourceUri = 'content://documents/1';
const localUri = 'file:///cache/1/spreadsheet';

function mockPickedDocument(fields: Partial<DocumentPickerResponse>) {
  const document = {uri: sourceUri, name: 'Books.csv', size: null, ...fields};
  jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'success', sourceUri, localUri}]);
});

test('a file is reported by its original name and its local copy', async () => {
  mockPickedDocument({size: MAX_BYTES});

  expect(await spreadsheetPicker.pickSpreadsheet(MAX_BYTES)).toEqual({
    status: 'picked',
    name: 'Books.csv',
    uri: localUri,
  });
});

test('a file above the limit is not copied', async () => {
  mockPickedDocument({size: MAX_BYTES + 1});

  expect(await spreadsheetPicker.pickSpreadsheet(MAX_BYTES)).toEqual({
    status: 'too_large',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a virtual file is converted to a workbook', async () => {
  mockPickedDocument({isVirtual: true});

  await spreadsheetPicker.pickSpreadsheet(MAX_BYTES);

  expect(jest.mocked(keepLocalCopy).mock.lastCall?.[0].files).toMatchObject([
    {convertVirtualFileToType: 'xlsx-type'},
  ]);
});

test('a cancellation is a result, not a failure', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await spreadsheetPicker.pickSpreadsheet(MAX_BYTES)).toEqual({
    status: 'cancelled',
  });
});
