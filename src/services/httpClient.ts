import axios from 'axios';
import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';
import {createLocalFailure} from '../domain/failure';
import type {ApiResult} from '../domain/failure';
import type {AppPlatform} from '../platform/platform';
import {buildHeaders, expandPath} from './apiRequest';
import type {ApiRequest} from './apiRequest';
import {ReplayDetector} from './replayDetector';
import type {ErrorBody} from '../types/api.generated';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

/** Resolves with every HTTP and network failure. Rejects only on a programming error. */
export type SendRequest = <Data>(
  request: ApiRequest,
) => Promise<ApiResult<Data>>;

function isObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    isObject(body) &&
    'message' in body &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

function isClientError(status: number): boolean {
  return status >= 400 && status < 500;
}

function toApiResult<Data>({
  status,
  data,
}: AxiosResponse<Data>): ApiResult<Data> {
  if (status === 204 || (status < 300 && isObject(data))) {
    return {data};
  }
  if (isErrorBody(data)) {
    const {code, field, conflict} = data;
    return {error: {code, status, field, conflict}};
  }
  // A reverse proxy rejects a large body with its own page, and would reject every retry too.
  return {
    error: {
      code: status === 413 ? 'file_too_large' : 'unexpected_response',
      status,
    },
  };
}

/**
 * An upload may take any time, and times out only when it stops making progress.
 * `config.timeout` limits the wait for the response after the last byte.
 */
async function sendUpload<Data>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  config.signal?.addEventListener?.('abort', abortUpload);
  if (config.signal?.aborted) {
    abortUpload();
  }
  const startIdleTimer = (timeoutMs = UPLOAD_IDLE_TIMEOUT_MS) =>
    setTimeout(abortUpload, timeoutMs);
  let idleTimer = startIdleTimer();
  try {
    return await client.request<Data>({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress(event) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer(
          event.progress === 1 ? config.timeout : undefined,
        );
        config.onUploadProgress?.(event);
      },
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

export function createHttpClient(platform: AppPlatform): SendRequest {
  const client = axios.create({
    baseURL: platform.serverUrl,
    adapter: platform.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });
  const replayDetector = new ReplayDetector();
  return async <Data>(request: ApiRequest) => {
    const config = {
      ...request,
      url: expandPath(request),
      headers: buildHeaders(request),
    };
    try {
      const response = await (request.data instanceof FormData
        ? sendUpload<Data>(client, config)
        : client.request<Data>(config));
      const result = toApiResult(response);
      if (!result.error) {
        const error = replayDetector.findFailure(request, response.status);
        return error ? {error} : result;
      }
      if (!isClientError(response.status)) {
        replayDetector.recordUnconfirmedRequest(request);
      }
      return result;
    } catch (error) {
      if (axios.isAxiosError(error)) {
        replayDetector.recordUnconfirmedRequest(request);
        return {error: createLocalFailure('network_error')};
      }
      throw error;
    }
  };
}
