export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

export interface RequestOptions {
  /** Sent as multipart if it is `FormData`, otherwise as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** An HTTP client for the Ledgerline API. Without `accessToken` it is anonymous. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly accessToken?: string,
  ) {}

  /** Resolves with the response, whatever its status. */
  sendRequest(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Response> {
    const url = this.serverUrl + path;
    const {body} = options;
    const headers = new Headers(options.headers);
    if (this.accessToken !== undefined) {
      headers.set('Authorization', `Bearer ${this.accessToken}`);
    }
    if (body === undefined || body instanceof FormData) {
      return fetch(url, {method, headers, body});
    }
    headers.set('Content-Type', 'application/json');
    return fetch(url, {method, headers, body: JSON.stringify(body)});
  }

  get<Result>(path: string): Promise<Result> {
    return this.requestJson('GET', path);
  }

  post<Result>(path: string, body?: unknown): Promise<Result> {
    return this.requestJson('POST', path, body);
  }

  patch<Result>(path: string, body: unknown): Promise<Result> {
    return this.requestJson('PATCH', path, body);
  }

  delete<Result>(path: string, body?: unknown): Promise<Result> {
    return this.requestJson('DELETE', path, body);
  }

  /** Rejects unless the status is 2xx. */
  private async requestJson<Result>(
    method: HttpMethod,
    path: string,
    body?: unknown,
  ): Promise<Result> {
    const response = await this.sendRequest(method, path, {body});
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text === '' ? undefined : JSON.parse(text)) as Result;
  }
}
