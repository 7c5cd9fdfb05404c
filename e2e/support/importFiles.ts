import {createCsvFile, uploadImportFile} from '../../dev/support/imports';
import type {FilePayload, UserClient} from '../../dev/support/userClient';
import type {
  ImportAnswers,
  ImportKind,
  ImportRecord,
} from '../../src/types/api.generated';

/** Imports `file` through the API. */
export async function importFile(
  admin: UserClient,
  kind: ImportKind,
  file: FilePayload,
  answers: ImportAnswers = {},
): Promise<ImportRecord> {
  const {id} = await uploadImportFile(admin, kind, file);
  await admin.patch(`/imports/${id}`, answers);
  return admin.post(`/imports/${id}/commit`);
}

export async function exportWorkbook(admin: UserClient): Promise<FilePayload> {
  const response = await admin.sendRequest(
    'GET',
    '/exports/transactions?format=xlsx',
  );
  return {
    name: 'Books.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await response.arrayBuffer()),
  };
}

/** Six entries with a net of 804.50. Every date can be read in both orders, and no row names a payment method. */
export const CASH_BOOK_FILE = createCsvFile('Cash book.csv', [
  'Day,Details,Category,In,Out',
  '03/11/2025,Piano,Fees,180.00,',
  '04/11/2025,Cello,Fees,160.00,',
  '05/11/2025,Studio rent,Rent,,"1,800.00"',
  ',Total,,340.00,"1,800.00"',
  '02/12/2025,Sheet music,Supplies,,45.50',
  '06/12/2025,Winter recital,Hall hire,"2,130.00",',
  '08/12/2025,Piano,Fees,180.00,',
  '30/02/2025,Guitar,Fees,100.00,',
]);

export const UNDATED_ROWS_FILE = createCsvFile('Day book.csv', [
  'Date,Description,Income,Method',
  '2025-11-17,Piano lesson,30.00,Cash',
  ',Violin lesson,40.00,Cash',
  ',Cello lesson,50.00,Card',
]);

export const GROUPED_ROSTER_FILE = createCsvFile('Classes.csv', [
  'Name,Note',
  'Piano,',
  'Ines Duarte,Grade 3',
  'Strings,',
  'Tomas Berg,Grade 1',
]);

export const ROSTER_FILE = createCsvFile('Students.csv', [
  'Name,Instrument,Teacher,Monthly fee,Amount owed',
  'Ines Duarte,Piano,Elena Rossi,120.00,60.00',
  'Rui Duarte,Cello,Elena Rossi,140.00,0',
  'Kofi Boateng,Guitar,Hanna Berg,100.00,-100.00',
]);

/** An expense of 20.00, and one of 55.00 that looks like a total. */
export const CARD_FILE = createCsvFile('Card.csv', [
  'Date,Description,Amount,Payment method',
  '2025-11-03,Strings,-20.00,Card',
  '2025-11-04,Total,-55.00,Card',
]);
