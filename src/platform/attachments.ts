export const MAX_IMAGE_EDGE_PIXELS = 2000;

export type AttachmentSource = 'camera' | 'photo_library' | 'document';

/** A picker's temporary file. The caller validates and imports it. */
export interface PickedFile {
  uri: string;
  /** The type of the file's content, whatever its name. */
  mime: string;
  bytes: number;
  /** In pixels, after the reduction. Null for a document. */
  imageSize: {width: number; height: number} | null;
}

export type PickResult =
  | {status: 'picked'; files: PickedFile[]}
  | {status: 'cancelled'}
  | {status: 'permission_denied'}
  /** The device has no camera. */
  | {status: 'unavailable'}
  | {status: 'failed'};

export interface AttachmentPicker {
  /** Requests permission if needed. Reduces images to `MAX_IMAGE_EDGE_PIXELS`. Never rejects. */
  pickFiles(source: AttachmentSource, maxCount: number): Promise<PickResult>;
  openSystemSettings(): Promise<void>;
}
