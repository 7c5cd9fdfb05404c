import {createCanvas, GlobalFonts, PDFDocument} from '@napi-rs/canvas';
import {format} from 'date-fns/format';
import {parseCalendarDate} from '../../src/domain/dates';
import {resolveProjectPath} from '../support/environment';
import type {FilePayload} from '../support/userClient';

export interface ReceiptContent {
  vendor: string;
  item: string;
  amountMinor: number;
  date: string;
}

type DrawingContext = ReturnType<PDFDocument['beginPage']>;

const PAPER_WIDTH = 420;
const PAPER_HEIGHT = 595;
const MARGIN = 32;
const TAX_RATE = 0.06;

// The app's own fonts make the result the same on every machine.
for (const family of ['Inter-Regular', 'Inter-SemiBold']) {
  GlobalFonts.registerFromPath(
    resolveProjectPath(`src/assets/fonts/${family}.ttf`),
    family,
  );
}

function formatDollars(amountMinor: number): string {
  return (amountMinor / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
}

function drawCenteredText(context: DrawingContext, y: number, text: string) {
  context.textAlign = 'center';
  context.fillText(text, PAPER_WIDTH / 2, y);
}

function drawRow(
  context: DrawingContext,
  y: number,
  label: string,
  value: string,
) {
  context.textAlign = 'left';
  context.fillText(label, MARGIN, y);
  context.textAlign = 'right';
  context.fillText(value, PAPER_WIDTH - MARGIN, y);
}

function drawDashedLine(context: DrawingContext, y: number) {
  for (let x = MARGIN; x < PAPER_WIDTH - MARGIN; x += 10) {
    context.fillRect(x, y, 6, 1);
  }
}

function drawBarcode(context: DrawingContext, y: number) {
  for (let index = 0; index < 40; index++) {
    const barWidth = 1 + (((index * index) % 11) % 4);
    context.fillRect(90 + index * 6, y, barWidth, 56);
  }
}

function drawPrintedContent(
  context: DrawingContext,
  title: string,
  content: ReceiptContent,
) {
  const {vendor, item, amountMinor, date} = content;
  const subtotalMinor = Math.round(amountMinor / (1 + TAX_RATE));
  const number = 1000 + (amountMinor % 8999);

  context.fillStyle = '#292524';
  context.font = '24px "Inter-SemiBold"';
  drawCenteredText(context, 66, vendor.toUpperCase());
  drawRow(context, 396, 'TOTAL', formatDollars(amountMinor));

  context.font = '16px "Inter-Regular"';
  drawCenteredText(context, 96, `${vendor.length * 7} Mill Street, Riverside`);
  drawCenteredText(context, 120, `Tel. 555-01${vendor.length + 20}`);
  drawRow(
    context,
    176,
    `${title} ${number}`,
    format(parseCalendarDate(date), 'MMM d, yyyy'),
  );
  drawDashedLine(context, 198);
  drawRow(context, 238, item, formatDollars(subtotalMinor));
  drawDashedLine(context, 266);
  drawRow(context, 304, 'Subtotal', formatDollars(subtotalMinor));
  drawRow(
    context,
    332,
    'Sales tax',
    formatDollars(amountMinor - subtotalMinor),
  );
  drawDashedLine(context, 356);
  drawBarcode(context, 444);
  drawCenteredText(context, 544, 'Paid. Thank you!');
}

/** Draws a photograph of a receipt that lies on a table. */
export function drawReceiptPhoto(content: ReceiptContent): FilePayload {
  const canvas = createCanvas(900, 1200);
  const context = canvas.getContext('2d');
  const tableGradient = context.createLinearGradient(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  tableGradient.addColorStop(0, '#d6c7b2');
  tableGradient.addColorStop(1, '#a8937a');
  context.fillStyle = tableGradient;
  context.fillRect(0, 0, canvas.width, canvas.height);

  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(content.item.length % 2 === 0 ? 0.03 : -0.025);
  context.scale(1.65, 1.65);
  context.translate(-PAPER_WIDTH / 2, -PAPER_HEIGHT / 2);
  context.fillStyle = '#00000022';
  context.fillRect(3, 5, PAPER_WIDTH, PAPER_HEIGHT);
  context.fillStyle = '#fdfcf8';
  context.fillRect(0, 0, PAPER_WIDTH, PAPER_HEIGHT);
  drawPrintedContent(context, 'Receipt', content);

  return {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: canvas.encodeSync('jpeg', 80),
  };
}

export function drawInvoicePdf(content: ReceiptContent): FilePayload {
  const pdf = new PDFDocument({title: `Invoice from ${content.vendor}`});
  drawPrintedContent(
    pdf.beginPage(PAPER_WIDTH, PAPER_HEIGHT),
    'Invoice',
    content,
  );
  pdf.endPage();
  return {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: pdf.close(),
  };
}
