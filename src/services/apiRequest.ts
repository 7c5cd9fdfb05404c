import type {AxiosRequestConfig} from 'axios';
import type {paths} from '../types/api.generated';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type RequestBody<Body> = Body extends {
  content: {'application/json': infer Json};
}
  ? Json
  : Body extends {content: {'multipart/form-data': unknown}}
    ? FormData
    : never;

/** The request for one operation of the OpenAPI document; `never` if it has no such operation. */
type OperationRequest<
  Url extends keyof paths,
  Method extends HttpMethod,
> = paths[Url][Method] extends {
  parameters: {path?: infer PathParams; query?: infer Params};
  requestBody?: infer Body;
}
  ? {
      method: Method;
      url: Url;
      pathParams?: PathParams;
      params?: Params;
      data?: RequestBody<Body>;
    }
  : never;

type AnyOperationRequest = {
  [Url in keyof paths]: {
    [Method in HttpMethod]: OperationRequest<Url, Method>;
  }[HttpMethod];
}[keyof paths];

export type ApiRequest = AnyOperationRequest &
  Pick<AxiosRequestConfig, 'onUploadProgress'> & {
    headers?: Record<string, string>;
  };

/** Substitutes `pathParams` into the `url` template. */
export function expandPath({url, pathParams}: ApiRequest): string {
  return Object.entries<string>(pathParams ?? {}).reduce<string>(
    (path, [name, value]) =>
      path.replace(`{${name}}`, encodeURIComponent(value)),
    url,
  );
}
