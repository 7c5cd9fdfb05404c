import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {
  FileArea,
  FileDownload,
  FileLocation,
  FileStore,
} from '../../../src/platform/storage';

/** One IndexedDB database per area, of blobs keyed by path. */
const STORES = {
  documents: createStore('documents', 'files'),
  cache: createStore('cache', 'files'),
};

/** A file keeps one URL, so that an `Image` that displays it does not reload. */
const objectUrls = {
  documents: new Map<string, string>(),
  cache: new Map<string, string>(),
};

function readBlob({area, path}: FileLocation): Promise<Blob | undefined> {
  return get<Blob>(path, STORES[area]);
}

async function requireBlob(location: FileLocation): Promise<Blob> {
  const blob = await readBlob(location);
  if (blob === undefined) {
    throw new Error(`No file exists at ${location.area}/${location.path}.`);
  }
  return blob;
}

async function writeBlob({area, path}: FileLocation, blob: Blob) {
  await set(path, blob, STORES[area]);
  objectUrls[area].delete(path);
}

async function listDescendantPaths(area: FileArea, directoryPath: string) {
  const paths = await keys<string>(STORES[area]);
  return paths.filter(path => path.startsWith(`${directoryPath}/`));
}

async function readResponseBody(
  response: Response,
  onProgress: FileDownload['onProgress'],
): Promise<Blob> {
  const contentLength = response.headers.get('Content-Length');
  const totalBytes = contentLength === null ? null : Number(contentLength);
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.byteLength;
      onProgress?.(receivedBytes, totalBytes);
      controller.enqueue(chunk);
    },
  });
  const body = response.body?.pipeThrough(progressStream);
  return new Response(body, {headers: response.headers}).blob();
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export const fileStore: FileStore = {
  async importFile(sourceUri, destination) {
    const response = await fetch(sourceUri);
    await writeBlob(destination, await response.blob());
    URL.revokeObjectURL(sourceUri);
  },

  async copyFile(source, destination) {
    await writeBlob(destination, await requireBlob(source));
  },

  async findFileUri(location) {
    const blob = await readBlob(location);
    if (blob === undefined) {
      return null;
    }
    const areaUrls = objectUrls[location.area];
    const url = areaUrls.get(location.path) ?? URL.createObjectURL(blob);
    areaUrls.set(location.path, url);
    return url;
  },

  async listFileNames({area, path}) {
    const descendantPaths = await listDescendantPaths(area, path);
    return descendantPaths
      .map(descendantPath => descendantPath.slice(`${path}/`.length))
      .filter(relativePath => !relativePath.includes('/'));
  },

  async removePath({area, path}) {
    const descendantPaths = await listDescendantPaths(area, path);
    await delMany([path, ...descendantPaths], STORES[area]);
  },

  async createUploadBody(location, mime, fileName = 'attachment') {
    const blob = await requireBlob(location);
    const body = new FormData();
    body.append('file', new File([blob], fileName, {type: mime}));
    return body;
  },

  async downloadFile({url, headers, destination, signal, onProgress}) {
    const response = await fetch(url, {headers, signal, cache: 'no-store'});
    if (response.status === 200) {
      await writeBlob(
        destination,
        await readResponseBody(response, onProgress),
      );
    }
    return {status: response.status, headers: response.headers};
  },
};
