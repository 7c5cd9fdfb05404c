import type {AxiosRequestConfig} from 'axios';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'timeout' | 'onUploadProgress'
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path template. */
  url: string;
  pathParams?: Record<string, string>;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Substitutes `pathParams` into the `url` template. */
export function expandPath({
  url,
  pathParams = {},
}: {
  url: string;
  pathParams?: Record<string, string>;
}): string {
  return Object.entries(pathParams).reduce(
    (path, [name, value]) =>
      path.replace(`{${name}}`, encodeURIComponent(value)),
    url,
  );
}
