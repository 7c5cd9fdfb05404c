import {drawInvoicePdf, drawReceiptPhoto} from '../../dev/demo/receipts';
import type {FilePayload} from '../../dev/support/userClient';
import {getDeviceToday} from '../../src/domain/dates';

const RECEIPT_CONTENT = {
  vendor: 'Riverside Town Hall',
  item: 'Rehearsal hall, 2 hours',
  amountMinor: 4550,
  date: getDeviceToday(),
};

export function createPhotoFile(): FilePayload {
  return drawReceiptPhoto(RECEIPT_CONTENT);
}

export function createPdfFile(): FilePayload {
  return drawInvoicePdf(RECEIPT_CONTENT);
}
