import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {
  expectLoggedError,
  takeLoggedErrors,
} from '../../../../dev/testing/loggedErrors';
import {attachmentPicker} from './attachmentPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'com.adobe.pdf'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: () => Promise.resolve({size: mockFileContent.length}),
  // On Android, reading an empty file throws.
  read: (_path: string, length: number) =>
    mockFileContent === ''
      ? Promise.reject(new Error('NegativeArraySizeException'))
      : Promise.resolve(mockFileContent.slice(0, length)),
}));

const JPEG_CONTENT = '\xff\xd8\xff\xe0';
let mockFileContent: string;

const ASSET = {
  uri: 'file:///tmp/photo.jpg',
  type: 'image/jpg',
  fileSize: 400,
  width: 1500,
  height: 2000,
};

beforeEach(() => {
  jest.clearAllMocks();
  mockFileContent = JPEG_CONTENT;
});

describe('camera', () => {
  test('a photo is reported with the standard JPEG type and its dimensions', async () => {
    jest.mocked(launchCamera).mockResolvedValue({assets: [ASSET]});

    expect(await attachmentPicker.pickFiles('camera', 5)).toEqual({
      status: 'picked',
      files: [
        {
          uri: ASSET.uri,
          mime: 'image/jpeg',
          bytes: JPEG_CONTENT.length,
          imageSize: {width: 1500, height: 2000},
        },
      ],
    });
  });

  test.each([
    ['denied', 'permission_denied'],
    ['blocked', 'permission_denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'permission %s gives %s without opening the camera',
    async (permission, status) => {
      jest.mocked(request).mockResolvedValueOnce(permission);

      expect(await attachmentPicker.pickFiles('camera', 5)).toEqual({status});
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'permission'}, 'permission_denied'],
    [{errorCode: 'others'}, 'failed'],
  ] as const)('the response %j gives %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await attachmentPicker.pickFiles('camera', 5)).toEqual({status});
    expect(takeLoggedErrors()).toHaveLength(status === 'failed' ? 1 : 0);
  });
});

describe('photo library', () => {
  beforeEach(() => {
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [ASSET]});
  });

  test('opens without a permission request', async () => {
    const {status} = await attachmentPicker.pickFiles('photo_library', 5);

    expect(status).toBe('picked');
    expect(request).not.toHaveBeenCalled();
  });

  test('requests at most maxCount images, re-encoded within 2000 pixels', async () => {
    await attachmentPicker.pickFiles('photo_library', 3);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        selectionLimit: 3,
        maxWidth: 2000,
        maxHeight: 2000,
        quality: 0.8,
      }),
    );
  });

  test.each(['heic', 'webp'])(
    'a %s photo that Android converted under its old name is a JPEG',
    async extension => {
      jest.mocked(launchImageLibrary).mockResolvedValue({
        assets: [
          {
            ...ASSET,
            uri: `file:///cache/1.${extension}`,
            type: `image/${extension}`,
          },
        ],
      });

      expect(
        await attachmentPicker.pickFiles('photo_library', 5),
      ).toMatchObject({
        files: [{mime: 'image/jpeg'}],
      });
    },
  );

  test('an asset without content is a failure', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{...ASSET, fileSize: undefined, width: 0, height: 0}],
    });

    expect(await attachmentPicker.pickFiles('photo_library', 5)).toEqual({
      status: 'failed',
    });
    expectLoggedError('lacks its uri');
  });
});

describe('document', () => {
  const sourceUri = 'content://documents/1';
  const localUri = 'file:///cache/1/document.pdf';

  /** The picker derives `hasRequestedType` from the file's name. */
  function mockPickedDocument(content: string) {
    mockFileContent = content;
    const document = {uri: sourceUri, size: null, hasRequestedType: true};
    jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', sourceUri, localUri}]);
  }

  test('a PDF is reported by the URI and size of its local copy', async () => {
    mockPickedDocument('%PDF-1.7');

    expect(await attachmentPicker.pickFiles('document', 5)).toEqual({
      status: 'picked',
      files: [
        {
          uri: localUri,
          mime: 'application/pdf',
          bytes: 8,
          imageSize: null,
        },
      ],
    });
  });

  test.each([
    ['a renamed', 'PK\x03\x04'],
    ['an empty', ''],
  ])('%s file is not reported as a PDF', async (_name, content) => {
    mockPickedDocument(content);

    expect(await attachmentPicker.pickFiles('document', 5)).toMatchObject({
      files: [{mime: 'application/octet-stream'}],
    });
  });

  test('a copy that resolves with an error is a failure', async () => {
    mockPickedDocument('%PDF-1.7');
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri, copyError: 'ENOSPC'}]);

    expect(await attachmentPicker.pickFiles('document', 5)).toEqual({
      status: 'failed',
    });
    expectLoggedError('ENOSPC');
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
  ])('the rejection %s gives %s', async (code, status) => {
    jest.mocked(pick).mockRejectedValue({code});

    expect(await attachmentPicker.pickFiles('document', 5)).toEqual({status});
    expect(takeLoggedErrors()).toHaveLength(status === 'failed' ? 1 : 0);
  });
});
