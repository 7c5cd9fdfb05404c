import type {FilePayload} from '../../dev/support/userClient';

export function createCsvFile(name: string, lines: string[]): FilePayload {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'))};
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

export const ROSTER_FILE = createCsvFile('Students.csv', [
  'Name,Instrument,Teacher,Monthly fee,Amount owed',
  'Ines Duarte,Piano,Elena Rossi,120.00,60.00',
  'Rui Duarte,Cello,Elena Rossi,140.00,0',
  'Kofi Boateng,Guitar,Hanna Berg,100.00,-100.00',
]);
