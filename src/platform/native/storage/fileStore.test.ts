import * as FileSystem from '@dr.pogodin/react-native-fs';
import type {FileDownload} from '../../storage';
import {fileStore} from './fileStore';

const mockPaths = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const unlink = (path: string) =>
    mockPaths.delete(path)
      ? Promise.resolve()
      : Promise.reject(new Error(`ENOENT: ${path}`));
  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    exists: (path: string) => Promise.resolve(mockPaths.has(path)),
    unlink: jest.fn(unlink),
    async moveFile(sourcePath: string, destinationPath: string) {
      await unlink(sourcePath);
      mockPaths.add(destinationPath);
    },
    mkdir: jest.fn(),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
});

const fileSystem = jest.mocked(FileSystem);
const LOCATION = {area: 'documents', path: 'outbox/receipt.jpg'} as const;
const ABSOLUTE_PATH = '/documents/ledgerline/outbox/receipt.jpg';

beforeEach(() => mockPaths.clear());

test('importing moves the file that a percent-encoded URI names', async () => {
  mockPaths.add('/tmp/My Photos/1.jpg');

  await fileStore.importFile('file:///tmp/My%20Photos/1.jpg', LOCATION);

  expect([...mockPaths]).toEqual([ABSOLUTE_PATH]);
});

test('a missing file has no URI', async () => {
  expect(await fileStore.findFileUri(LOCATION)).toBeNull();
});

test('a missing directory has no files', async () => {
  expect(await fileStore.listFileNames({area: 'cache', path: 'media'})).toEqual(
    [],
  );
});

test('removing a missing path succeeds', async () => {
  await expect(fileStore.removePath(LOCATION)).resolves.toBeUndefined();
});

test('removing rejects if the path remains', async () => {
  mockPaths.add(ABSOLUTE_PATH);
  fileSystem.unlink.mockRejectedValueOnce(new Error('EACCES'));

  await expect(fileStore.removePath(LOCATION)).rejects.toThrow('EACCES');
});

describe('download', () => {
  const JOB_ID = 7;
  const UNSETTLED_TRANSFER = new Promise<number>(() => {});

  /** `transfer` runs after the first bytes are on disk, and resolves with the HTTP status. */
  function runDownload(
    transfer: (options: FileSystem.DownloadFileOptionsT) => Promise<number>,
    overrides: Partial<FileDownload> = {},
  ) {
    fileSystem.downloadFile.mockImplementation(options => {
      mockPaths.add(options.toFile);
      const promise = Promise.resolve(options)
        .then(transfer)
        .then(statusCode => ({
          jobId: JOB_ID,
          statusCode,
          bytesWritten: 1,
          headers: {'Content-Type': 'image/png'},
        }));
      return {jobId: JOB_ID, promise};
    });
    return fileStore.downloadFile({
      url: 'https://ledgerline.test/media/1',
      headers: {},
      destination: LOCATION,
      ...overrides,
    });
  }

  test('a complete response becomes the destination', async () => {
    expect(await runDownload(() => Promise.resolve(200))).toMatchObject({
      status: 200,
    });
    expect([...mockPaths]).toEqual([ABSOLUTE_PATH]);
  });

  test('the response headers are returned', async () => {
    const {headers} = await runDownload(() => Promise.resolve(200));

    expect(headers.get('content-type')).toBe('image/png');
  });

  test('an error status resolves and leaves no file', async () => {
    expect(await runDownload(() => Promise.resolve(401))).toMatchObject({
      status: 401,
    });
    expect(mockPaths.size).toBe(0);
  });

  test('a network error rejects and leaves no file', async () => {
    const download = runDownload(() => Promise.reject(new Error('ECONNRESET')));

    await expect(download).rejects.toThrow('ECONNRESET');
    expect(mockPaths.size).toBe(0);
  });

  test('a resumable interruption rejects although the transfer never settles', async () => {
    const download = runDownload(options => {
      options.resumable?.({jobId: JOB_ID});
      return UNSETTLED_TRANSFER;
    });

    await expect(download).rejects.toThrow('interrupted');
  });

  test('aborting stops the transfer', async () => {
    const controller = new AbortController();
    const download = runDownload(
      () => {
        controller.abort();
        return UNSETTLED_TRANSFER;
      },
      {signal: controller.signal},
    );

    await expect(download).rejects.toThrow('interrupted');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  test('progress has no total without a Content-Length', async () => {
    const onProgress = jest.fn();

    await runDownload(
      options => {
        options.progress?.({jobId: JOB_ID, bytesWritten: 5, contentLength: -1});
        return Promise.resolve(200);
      },
      {onProgress},
    );

    expect(onProgress).toHaveBeenCalledWith(5, null);
  });
});
