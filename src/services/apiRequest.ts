import type {AxiosRequestConfig} from 'axios';
import {v5 as deriveUuid} from 'uuid';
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
  Pick<AxiosRequestConfig, 'onUploadProgress' | 'signal' | 'timeout'> & {
    headers?: Record<string, string>;
    /** From `useSubmission`. Equal requests with the same id send the same `Idempotency-Key`. */
    submissionId?: string;
  };

/** The argument of a mutation that is safe to retry. */
export type Submission<Input> = Input & {submissionId?: string};

/** Substitutes `pathParams` into the `url` template. */
export function expandPath({url, pathParams}: ApiRequest): string {
  return Object.entries<string>(pathParams ?? {}).reduce<string>(
    (path, [name, value]) =>
      path.replace(`{${name}}`, encodeURIComponent(value)),
    url,
  );
}

export function buildHeaders(request: ApiRequest): ApiRequest['headers'] {
  const {method, params, data, headers, submissionId} = request;
  if (submissionId === undefined) {
    return headers;
  }
  const input = JSON.stringify([method, expandPath(request), params, data]);
  return {...headers, 'Idempotency-Key': deriveUuid(input, submissionId)};
}

/** The argument of a mutation whose request has a `client_id`. */
export type Creation<Request> = Omit<Request, 'client_id'> & {
  submissionId: string;
};

/** An edited retry keeps its `client_id`, so it cannot create a second record. */
export function addClientId<Input extends {submissionId: string}>({
  submissionId,
  ...input
}: Input) {
  return {...input, client_id: submissionId};
}
