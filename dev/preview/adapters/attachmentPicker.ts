import {
  detectMime,
  MAX_SIGNATURE_BYTES,
} from '../../../src/domain/attachments/pickedFiles';
import {
  MAX_IMAGE_EDGE_PIXELS,
  type AttachmentPicker,
  type AttachmentSource,
  type PickedFile,
} from '../../../src/platform/attachments';
import {logger} from '../../../src/platform/native/logger';
import {getSettingStorageKey, readPreviewSetting} from '../previewSettings';
import {openFileChooser} from './fileChooser';

const JPEG_QUALITY = 0.8;

async function chooseFiles(source: AttachmentSource, maxCount: number) {
  const files = await openFileChooser({
    accept: source === 'document' ? 'application/pdf' : 'image/*',
    multiple: source !== 'camera' && maxCount > 1,
  });
  return files.slice(0, maxCount);
}

async function describeBlob(
  blob: Blob,
  imageSize: PickedFile['imageSize'],
): Promise<PickedFile> {
  const header = await blob.slice(0, MAX_SIGNATURE_BYTES).arrayBuffer();
  const mime = detectMime(new Uint8Array(header));
  return {uri: URL.createObjectURL(blob), mime, bytes: blob.size, imageSize};
}

/** Decoding applies the EXIF orientation, and encoding writes no EXIF data. */
async function resizeImage(file: File): Promise<PickedFile> {
  const bitmap = await createImageBitmap(file);
  const longEdgePixels = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / longEdgePixels);
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return describeBlob(blob, {width, height});
}

/** Every source, the camera included, opens the browser's file chooser. */
export const attachmentPicker: AttachmentPicker = {
  async pickFiles(source, maxCount) {
    const camera = readPreviewSetting('camera');
    if (source === 'camera' && camera === 'denied') {
      return {status: 'permission_denied'};
    }
    if (source === 'camera' && camera === 'unavailable') {
      return {status: 'unavailable'};
    }
    const files = await chooseFiles(source, maxCount);
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    if (source === 'document') {
      return {
        status: 'picked',
        files: await Promise.all(files.map(file => describeBlob(file, null))),
      };
    }
    try {
      return {
        status: 'picked',
        files: await Promise.all(files.map(resizeImage)),
      };
    } catch (error) {
      logger.logError('pickFiles failed', error);
      return {status: 'failed'};
    }
  },

  /** Simulates a user who grants the permission there. */
  openSystemSettings() {
    localStorage.setItem(getSettingStorageKey('camera'), 'granted');
    return Promise.resolve();
  },
};
