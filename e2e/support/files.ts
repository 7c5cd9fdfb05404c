import {createCanvas} from '@napi-rs/canvas';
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

/** Creates a file with a PDF's name and any content. */
export function createNamedPdfFile(content: string): FilePayload {
  return {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  };
}

/** Draws black bars on a transparent background. */
export function createTransparentPngFile(
  width: number,
  height: number,
): FilePayload {
  const canvas = createCanvas(width, height);
  for (let y = 80; y < height - 80; y += 80) {
    canvas.getContext('2d').fillRect(80, y, width - 160, 16);
  }
  return {
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: canvas.toBuffer('image/png'),
  };
}
