import type {Attachment} from '../../types/api.generated';
import type {FailureCode} from '../failure';

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const PDF_MIME = 'application/pdf';

const FILE_EXTENSIONS: Partial<Record<string, string>> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  [PDF_MIME]: 'pdf',
};

/** A file in the app's durable storage that has not been uploaded. */
export interface LocalAttachment {
  id: string;
  mime: string;
  bytes: number;
}

export interface AttachmentView extends LocalAttachment {
  /** Null until the server has the file. */
  media_public_id: string | null;
  /** From 0 to 1 during the upload, otherwise null. */
  upload_progress: number | null;
  upload_error: FailureCode | null;
}

/** Only a JPEG or PNG has a thumbnail. */
export type AttachmentSize = 'original' | 'thumbnail';

export function getAttachmentFileName({id, mime}: LocalAttachment): string {
  return `${id}.${FILE_EXTENSIONS[mime] ?? 'bin'}`;
}

export function toAttachmentView(
  attachment: Attachment | LocalAttachment,
): AttachmentView {
  return {
    media_public_id: null,
    upload_progress: null,
    upload_error: null,
    ...attachment,
  };
}
