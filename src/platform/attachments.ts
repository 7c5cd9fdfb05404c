export const MAX_IMAGE_EDGE_PIXELS = 2000;

export type AttachmentSource = 'camera' | 'photo_library' | 'document';

/** A temporary file, as the picker reported it. The caller validates and imports it. */
export interface PickedFile {
  uri: string;
  mime: string;
  bytes: number;
  /** Null for a document. */
  longEdgePixels: number | null;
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
