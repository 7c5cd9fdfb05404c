import {createCanvas, loadImage} from '@napi-rs/canvas';
import type {FilePayload} from '../../dev/support/userClient';

export const EXIF_SIGNATURE = Buffer.from('Exif\0\0');

/** Each directory entry is: tag, type, count, value or offset. */
const TIFF_FIELDS = [
  '4d4d 002a 00000008', // Big-endian; the first directory is at offset 8.
  '0002', // Two entries:
  '0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise to display.
  '8825 0004 00000001 00000026', // The GPS directory is at offset 38.
  '00000000',
  '0002', // Two entries:
  '0001 0002 00000002 4e000000', // GPSLatitudeRef "N".
  '0002 0005 00000003 00000044', // GPSLatitude is at offset 68.
  '00000000',
  '00000033 00000001 0000001e 00000001 00000000 00000001', // 51° 30′ 0″.
];

function buildExifSegment(): Buffer {
  const tiffData = Buffer.from(TIFF_FIELDS.join('').replaceAll(' ', ''), 'hex');
  const payload = Buffer.concat([EXIF_SIGNATURE, tiffData]);
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

/**
 * Returns a 4000×3000 JPEG with EXIF orientation 6 and a GPS position. Displayed
 * upright, its top left quarter is white and the rest is black.
 */
export function createRotatedPhotoFile(): FilePayload {
  const canvas = createCanvas(4000, 3000);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, 4000, 3000);
  context.fillStyle = 'white';
  context.fillRect(0, 1500, 2000, 1500);
  const jpeg = canvas.encodeSync('jpeg');
  const startMarker = jpeg.subarray(0, 2);
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([startMarker, buildExifSegment(), jpeg.subarray(2)]),
  };
}

export async function inspectPhoto(jpeg: Buffer) {
  const image = await loadImage(jpeg);
  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(image, 0, 0);
  const topLeftPixel = context.getImageData(0, 0, 1, 1).data;
  return {
    width: image.width,
    height: image.height,
    isTopLeftWhite: topLeftPixel.every(channel => channel > 240),
  };
}
