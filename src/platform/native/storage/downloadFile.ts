import {
  downloadFile as startDownload,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';
import type {DownloadResponse, FileDownload} from '../../storage';
import {
  createParentDirectory,
  getAbsolutePath,
  removeIfExists,
  replaceFile,
} from './paths';

const CONNECTION_TIMEOUT_MS = 15_000;
/** The server builds a large export before it sends the first byte. */
const READ_TIMEOUT_MS = 120_000;
const PROGRESS_INTERVAL_MS = 100;

function transferToPath(
  {url, headers, signal, onProgress}: FileDownload,
  path: string,
): Promise<DownloadResponse> {
  return new Promise((resolve, reject) => {
    function rejectAsInterrupted() {
      reject(new Error(`The download of ${url} was interrupted`));
    }

    if (signal?.aborted) {
      rejectAsInterrupted();
      return;
    }
    const {jobId, promise} = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      // The system's HTTP cache would keep a copy after sign-out.
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress?.(bytesWritten, contentLength > 0 ? contentLength : null),
      // On iOS, `promise` never settles after an interruption that could be resumed.
      resumable: rejectAsInterrupted,
    });
    signal?.addEventListener('abort', () => {
      stopDownload(jobId);
      rejectAsInterrupted();
    });
    promise.then(
      ({statusCode, headers: responseHeaders}) =>
        resolve({status: statusCode, headers: new Headers(responseHeaders)}),
      reject,
    );
  });
}

export async function downloadFile(
  download: FileDownload,
): Promise<DownloadResponse> {
  const path = getAbsolutePath(download.destination);
  const partialPath = `${path}.${generateUuid()}.partial`;
  await createParentDirectory(path);
  try {
    const response = await transferToPath(download, partialPath);
    if (response.status === 200) {
      await replaceFile(partialPath, path);
    }
    return response;
  } finally {
    await removeIfExists(partialPath);
  }
}
