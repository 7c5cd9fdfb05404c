/** Small durable strings. A resolved write survives termination of the app. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `documents` is durable. The operating system may erase `cache` at any time. */
export type FileArea = 'documents' | 'cache';

/** `path` is relative to `area`, whose absolute path changes across iOS updates. */
export interface FileLocation {
  area: FileArea;
  path: string;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  destination: FileLocation;
  signal?: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
}

export interface DownloadResponse {
  status: number;
  headers: Headers;
}

/** Every write creates the missing parent directories. */
export interface FileStore {
  /** Moves a picker's temporary file to `destination`. */
  importFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Replaces any file at `destination`. */
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Returns a URI that `Image` and `PdfViewer` can display, or null if the file is missing. */
  findFileUri(location: FileLocation): Promise<string | null>;
  /** Returns the names of the files in `directory`, which may be missing. */
  listFileNames(directory: FileLocation): Promise<string[]>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(location: FileLocation): Promise<void>;
  /** Builds a multipart body whose `file` field is the file at `location`. */
  createUploadBody(
    location: FileLocation,
    mime: string,
    fileName?: string,
  ): Promise<FormData>;
  /**
   * Streams a response to disk and resolves with its status and headers. `destination`
   * exists only after a complete 200 response. Rejects on a network error or abort.
   */
  downloadFile(download: FileDownload): Promise<DownloadResponse>;
}
