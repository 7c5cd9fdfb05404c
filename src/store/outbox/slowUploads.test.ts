import type {AxiosProgressEvent, InternalAxiosRequestConfig} from 'axios';
import {CanceledError} from 'axios';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';

const IDLE_TIMEOUT_MS = 30_000;

/** Starts a phone on which an upload ends only when it is aborted. */
async function startPhoneWithStalledUploads() {
  const {phone, httpAdapter} = await startSignedInPhone();
  const uploads: InternalAxiosRequestConfig[] = [];
  phone.platform.httpAdapter = config => {
    if (!(config.data instanceof FormData)) {
      return httpAdapter(config);
    }
    uploads.push(config);
    return new Promise((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      );
    });
  };
  await phone.restartApp();
  await phone.saveForm({addedAttachments: [await phone.takePhoto()]});
  return {phone, uploads};
}

describe('a slow upload', () => {
  it('is aborted after 30 seconds without progress', async () => {
    const {uploads} = await startPhoneWithStalledUploads();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(uploads[0]?.signal?.aborted).toBe(true);
  });

  it('continues while it makes progress', async () => {
    const {uploads} = await startPhoneWithStalledUploads();

    for (const progress of [0.25, 0.5, 0.75]) {
      await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
      uploads[0]?.onUploadProgress?.({progress} as AxiosProgressEvent);
    }

    expect(uploads[0]?.signal?.aborted).toBe(false);
  });

  it('is not retried ahead of a transaction that has not failed', async () => {
    const {phone} = await startPhoneWithStalledUploads();
    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});
    const reference = await phone.saveForm();

    await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS);

    expect(phone.getView(reference).display_status).toBe('pending');
  });
});
