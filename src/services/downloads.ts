import axios from 'axios';
import {parseMissingReceipts} from '../domain/exports/missingReceipts';
import type {MissingReceipts} from '../domain/exports/missingReceipts';
import {createLocalFailure, getDataOrThrow} from '../domain/failure';
import type {ApiResult, FailureCode} from '../domain/failure';
import {normalizeFilters} from '../domain/transactionList/transactionFilters';
import type {TransactionFilters} from '../domain/transactionList/transactionFilters';
import type {AppPlatform} from '../platform/platform';
import type {FileDownload} from '../platform/storage';
import {expandPath} from './apiRequest';
import type {ApiRequest} from './apiRequest';
import type {ApiSession} from './apiSession';
import type {CsvDialect, ExportFormat} from '../types/api.generated';
import {EXPORT_DIRECTORY, joinPath} from './storage/fileLocations';

/** A download reports only its HTTP status, not the error body. */
const FAILURE_CODES: Partial<Record<number, FailureCode>> = {
  401: 'unauthorized',
  // Probably a deactivation. The refresh that follows `unauthorized` receives the exact code.
  403: 'unauthorized',
  404: 'not_found',
  410: 'receipt_missing',
  422: 'invalid_value',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'service_unavailable',
};

const EXPORT_MIMES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

type DownloadOptions = Omit<FileDownload, 'url' | 'headers'>;

export interface ExportOptions extends Omit<DownloadOptions, 'destination'> {
  format: ExportFormat;
  csvDialect?: CsvDialect;
  filters: TransactionFilters;
  fileBaseName: string;
}

export interface SharedExport {
  missingReceipts: MissingReceipts | null;
}

/** Streams the response to `options.destination` and returns its headers. Never rejects. */
export function downloadFile(
  {serverUrl, fileStore, logger}: AppPlatform,
  apiSession: ApiSession,
  request: ApiRequest,
  options: DownloadOptions,
): Promise<ApiResult<Headers>> {
  const url = axios.getUri({
    baseURL: serverUrl,
    url: expandPath(request),
    params: request.params,
  });
  return apiSession.callWithAuthorization<Headers>(async headers => {
    try {
      const {status, headers: responseHeaders} = await fileStore.downloadFile({
        ...options,
        url,
        headers,
      });
      if (apiSession.isClosed) {
        // The session's downloads were erased before this one finished.
        await fileStore.removePath(options.destination);
      }
      return status === 200
        ? {data: responseHeaders}
        : {
            error: {
              code: FAILURE_CODES[status] ?? 'unexpected_response',
              status,
            },
          };
    } catch (error) {
      logger.logWarning(`The download of ${request.url} failed`, error);
      return {error: createLocalFailure('network_error')};
    }
  });
}

/** Downloads a file, opens the share sheet and returns the response's headers. Rejects on failure and on abort. */
export async function shareDownload(
  platform: AppPlatform,
  apiSession: ApiSession,
  request: ApiRequest,
  {format, fileBaseName, ...options}: Omit<ExportOptions, 'filters'>,
): Promise<Headers> {
  const fileName = `${fileBaseName.replace(/[\\/:*?"<>|#%]/g, '-')}.${format}`;
  const destination = joinPath(EXPORT_DIRECTORY, fileName);
  // The receiving app may read a file after the sheet has closed, so it stays until the next export.
  await platform.fileStore.removePath(EXPORT_DIRECTORY);
  const headers = getDataOrThrow(
    await downloadFile(platform, apiSession, request, {
      ...options,
      destination,
    }),
  );
  await platform.shareSheet.shareFile(destination, EXPORT_MIMES[format]);
  return headers;
}

export async function shareExport(
  platform: AppPlatform,
  apiSession: ApiSession,
  {filters, csvDialect, ...options}: ExportOptions,
): Promise<SharedExport> {
  const headers = await shareDownload(
    platform,
    apiSession,
    {
      method: 'get',
      url: '/exports/transactions',
      params: {
        ...normalizeFilters(filters),
        format: options.format,
        csv_dialect: csvDialect,
      },
    },
    options,
  );
  return {missingReceipts: parseMissingReceipts(headers)};
}
