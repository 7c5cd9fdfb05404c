import {CanceledError, type AxiosProgressEvent} from 'axios';
import {mockImportWrites} from '../../../dev/testing/imports';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {IMPORT_TIMEOUT_MS} from '../../domain/imports/limits';
import {pickAndUploadFile} from './importFiles';

async function startPhone() {
  const {phone} = await startSignedInPhone();
  const handleWrite = mockImportWrites(phone.platform);
  await phone.restartApp();
  const controller = new AbortController();
  const onProgress = jest.fn();
  const uploadFile = () =>
    phone.dispatch(
      pickAndUploadFile('students', {signal: controller.signal, onProgress}),
    );

  /** Starts an upload that reports `progress` and then ends only when it is aborted. */
  async function startStalledUpload(progress: number) {
    handleWrite.mockImplementation(
      config =>
        new Promise((_resolve, reject) => {
          config.onUploadProgress?.({progress} as AxiosProgressEvent);
          config.signal?.addEventListener?.('abort', () =>
            reject(new CanceledError()),
          );
        }),
    );
    const onSettled = jest.fn();
    uploadFile().then(onSettled, onSettled);
    await jest.advanceTimersByTimeAsync(0);
    return onSettled;
  }

  return {
    ...phone.platform,
    handleWrite,
    controller,
    onProgress,
    uploadFile,
    startStalledUpload,
  };
}

describe('pickAndUploadFile', () => {
  it('reports the file’s name and the ratio sent', async () => {
    const {startStalledUpload, onProgress} = await startPhone();

    await startStalledUpload(0.4);

    expect(onProgress).toHaveBeenLastCalledWith({
      fileName: 'Books.csv',
      sentRatio: 0.4,
    });
  });

  it.each([
    [0.4, 30_000],
    [1, IMPORT_TIMEOUT_MS],
  ])('at progress %d, times out after %i ms', async (progress, timeoutMs) => {
    const {startStalledUpload} = await startPhone();
    const onSettled = await startStalledUpload(progress);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(onSettled).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith(
      expect.objectContaining({code: 'network_error'}),
    );
  });

  it('resolves with null when it is cancelled', async () => {
    const {startStalledUpload, controller} = await startPhone();
    const onSettled = await startStalledUpload(0.4);

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(onSettled).toHaveBeenCalledWith(null);
  });

  it('rejects a file above the limit without a request', async () => {
    const {uploadFile, spreadsheetPicker, handleWrite} = await startPhone();
    spreadsheetPicker.pickSpreadsheet.mockResolvedValue({status: 'too_large'});

    await expect(uploadFile()).rejects.toMatchObject({code: 'file_too_large'});
    expect(handleWrite).not.toHaveBeenCalled();
  });

  it('leaves no copy of a rejected file on the phone', async () => {
    const {uploadFile, fileStore, handleWrite} = await startPhone();
    handleWrite.mockResolvedValue({
      status: 422,
      data: {code: 'import_protected', message: ''},
    });

    await expect(uploadFile()).rejects.toMatchObject({
      code: 'import_protected',
    });
    expect(fileStore.listPaths('cache')).toEqual([]);
  });
});
