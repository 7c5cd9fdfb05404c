import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {ApiRequest} from '../../memory-server/http';
import type {FakeFileStore} from './fileStore';
import {parseRequestUrl, type FakeNetwork} from './network';

function getHeader(config: InternalAxiosRequestConfig, name: string) {
  const value = config.headers.get(name);
  return typeof value === 'string' ? value : undefined;
}

function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** An axios transport that sends each request through `network`, in process. */
export function createFakeHttpAdapter(
  network: FakeNetwork,
  fileStore: FakeFileStore,
): AxiosAdapter {
  function readBody(
    config: InternalAxiosRequestConfig<unknown>,
  ): Pick<ApiRequest, 'json' | 'file'> {
    if (!(config.data instanceof FormData)) {
      return typeof config.data === 'string' ? {json: config.data} : {};
    }
    const [uri] = config.data.getAll('file');
    const file = typeof uri === 'string' ? fileStore.readFile(uri) : undefined;
    // Android reports a missing upload file as a network error.
    if (!file) {
      throw createNetworkError(config);
    }
    return {file};
  }

  return async config => {
    const apiResponse = await network.sendRequest({
      method: (config.method ?? 'get').toUpperCase(),
      ...parseRequestUrl(axios.getUri(config)),
      authorization: getHeader(config, 'Authorization'),
      idempotencyKey: getHeader(config, 'Idempotency-Key'),
      ...readBody(config),
    });
    if (!apiResponse) {
      throw createNetworkError(config);
    }
    const {status, headers, body} = apiResponse;
    const response = {
      status,
      statusText: '',
      headers,
      data: body ?? '',
      config,
    };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
    return response;
  };
}
