import {MAX_IMAGE_EDGE_PIXELS} from '../../platform/attachments';
import type {PickedFile} from '../../platform/attachments';
import {MAX_ATTACHMENT_BYTES, PDF_MIME} from './attachments';
import type {Size} from './zoom';

export const UNKNOWN_MIME = 'application/octet-stream';
export const MAX_SIGNATURE_BYTES = 8;
export const FILE_SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  [PDF_MIME]: [0x25, 0x50, 0x44, 0x46, 0x2d],
};

/** About ten pixels for each character of a till receipt's line. */
const MIN_LEGIBLE_EDGE_PIXELS = 400;

export type PickedFileError =
  | 'file_empty'
  | 'file_too_large'
  | 'not_pdf'
  | 'unsupported_type'
  | 'image_not_resized'
  | 'image_too_long';

/** `header` is the start of a file, with `MAX_SIGNATURE_BYTES` or more unless the file is shorter. */
export function detectMime(header: Uint8Array): string {
  const match = Object.entries(FILE_SIGNATURES).find(([, signature]) =>
    signature.every((byte, index) => header[index] === byte),
  );
  return match?.[0] ?? UNKNOWN_MIME;
}

function validateImage(
  mime: string,
  {width, height}: Size,
): PickedFileError | null {
  const longEdgePixels = Math.max(width, height);
  if (!mime.startsWith('image/')) {
    return 'unsupported_type';
  }
  // The image picker returns the original of an image that it failed to resize.
  if (longEdgePixels > MAX_IMAGE_EDGE_PIXELS) {
    return 'image_not_resized';
  }
  const isReduced = longEdgePixels === MAX_IMAGE_EDGE_PIXELS;
  return isReduced && Math.min(width, height) < MIN_LEGIBLE_EDGE_PIXELS
    ? 'image_too_long'
    : null;
}

export function validatePickedFile({
  mime,
  bytes,
  imageSize,
}: PickedFile): PickedFileError | null {
  if (bytes === 0) {
    return 'file_empty';
  }
  if (bytes > MAX_ATTACHMENT_BYTES) {
    return 'file_too_large';
  }
  if (imageSize) {
    return validateImage(mime, imageSize);
  }
  return mime === PDF_MIME ? null : 'not_pdf';
}
