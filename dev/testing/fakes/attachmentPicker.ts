import {FILE_SIGNATURES} from '../../../src/domain/attachments/pickedFiles';
import type {
  AttachmentPicker,
  AttachmentSource,
  PickedFile,
  PickResult,
} from '../../../src/platform/attachments';
import type {FakeFileStore} from './fileStore';

interface PickedFileOptions {
  mime?: keyof typeof FILE_SIGNATURES;
  /** Defaults to the signature of `mime`, then a byte that differs between files. */
  content?: Uint8Array<ArrayBuffer>;
}

export interface FakeAttachmentPicker extends AttachmentPicker {
  /** Writes a temporary file and describes it as the picker would. */
  createPickedFile(options?: PickedFileOptions): PickedFile;
  /** The result by source. A source without one picks a new JPEG, or a new PDF for `document`. */
  results: Partial<Record<AttachmentSource, PickResult>>;
  openSystemSettings: jest.Mock<Promise<void>, []>;
}

export function createFakeAttachmentPicker(
  fileStore: FakeFileStore,
): FakeAttachmentPicker {
  let fileCount = 0;

  const picker: FakeAttachmentPicker = {
    results: {},
    createPickedFile({
      mime = 'image/jpeg',
      content = Uint8Array.of(...FILE_SIGNATURES[mime], ++fileCount),
    }: PickedFileOptions = {}) {
      return {
        uri: fileStore.writeTemporaryFile(content),
        mime,
        bytes: content.length,
        imageSize:
          mime === 'application/pdf' ? null : {width: 1200, height: 1600},
      };
    },
    pickFiles(source) {
      const mime = source === 'document' ? 'application/pdf' : 'image/jpeg';
      return Promise.resolve(
        picker.results[source] ?? {
          status: 'picked',
          files: [picker.createPickedFile({mime})],
        },
      );
    },
    openSystemSettings: jest.fn(() => Promise.resolve()),
  };
  return picker;
}
