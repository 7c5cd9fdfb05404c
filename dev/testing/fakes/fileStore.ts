import type {
  FileArea,
  FileLocation,
  FileStore,
} from '../../../src/platform/storage';
import {parseRequestUrl, type FakeNetwork} from './network';

type FileContent = Uint8Array<ArrayBuffer>;

export interface FakeFileStore extends FileStore {
  /** Writes a file where a picker would, in the cache, and returns its URI. */
  writeTemporaryFile(content: FileContent): string;
  readFile(uri: string): FileContent | undefined;
  /** Relative paths of every file in `area`. */
  listPaths(area: FileArea): string[];
  /** Erases the cache, as the operating system may. */
  clearCache(): void;
  /** Changes the absolute path of every document, as an iOS update does. */
  moveDocumentDirectory(): void;
}

export function createFakeFileStore(network: FakeNetwork): FakeFileStore {
  const filesByArea: Record<FileArea, Map<string, FileContent>> = {
    documents: new Map(),
    cache: new Map(),
  };
  const rootUris = {documents: 'file:///documents/', cache: 'file:///cache/'};
  let nameCounter = 0;

  const getUri = ({area, path}: FileLocation) => rootUris[area] + path;
  const listPaths = (area: FileArea) => [...filesByArea[area].keys()];

  function parseUri(uri: string): FileLocation {
    const area = uri.startsWith(rootUris.documents) ? 'documents' : 'cache';
    return {area, path: uri.replace(rootUris[area], '')};
  }

  function readFile(uri: string) {
    const {area, path} = parseUri(uri);
    return filesByArea[area].get(path);
  }

  return {
    importFile(sourceUri, destination) {
      const content = readFile(sourceUri);
      if (!content) {
        return Promise.reject(new Error(`No file at ${sourceUri}`));
      }
      const source = parseUri(sourceUri);
      filesByArea[source.area].delete(source.path);
      filesByArea[destination.area].set(destination.path, content);
      return Promise.resolve();
    },
    copyFile(source, destination) {
      const content = readFile(getUri(source));
      if (!content) {
        return Promise.reject(new Error(`No file at ${getUri(source)}`));
      }
      filesByArea[destination.area].set(destination.path, content);
      return Promise.resolve();
    },
    findFileUri(location) {
      const uri = getUri(location);
      return Promise.resolve(readFile(uri) ? uri : null);
    },
    listFileNames(directory) {
      const prefix = `${directory.path}/`;
      return Promise.resolve(
        listPaths(directory.area)
          .filter(path => path.startsWith(prefix))
          .map(path => path.slice(prefix.length))
          .filter(name => !name.includes('/')),
      );
    },
    removePath(location) {
      listPaths(location.area)
        .filter(path => `${path}/`.startsWith(`${location.path}/`))
        .forEach(path => filesByArea[location.area].delete(path));
      return Promise.resolve();
    },
    createUploadBody(location) {
      // As on a phone, the body holds a URI that the transport reads when it sends.
      const body = new FormData();
      body.append('file', getUri(location));
      return Promise.resolve(body);
    },
    async downloadFile({url, headers, destination, signal, onProgress}) {
      const response = await network.sendRequest({
        method: 'GET',
        ...parseRequestUrl(url),
        authorization: new Headers(headers).get('Authorization') ?? undefined,
      });
      if (!response || signal?.aborted) {
        throw new Error(`The download of ${url} did not complete`);
      }
      if (response.status === 200) {
        const content =
          response.body instanceof Uint8Array
            ? response.body
            : Uint8Array.from(response.body ?? '', char => char.charCodeAt(0));
        onProgress?.(content.length, content.length);
        filesByArea[destination.area].set(destination.path, content);
      }
      return {status: response.status, headers: new Headers()};
    },
    writeTemporaryFile(content) {
      const path = `picker/${++nameCounter}`;
      filesByArea.cache.set(path, content);
      return getUri({area: 'cache', path});
    },
    readFile,
    listPaths,
    clearCache: () => filesByArea.cache.clear(),
    moveDocumentDirectory() {
      rootUris.documents = `file:///documents-${++nameCounter}/`;
    },
  };
}
