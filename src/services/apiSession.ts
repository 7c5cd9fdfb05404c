import {createLocalFailure} from '../domain/failure';
import type {ApiResult, FailureCode} from '../domain/failure';
import type {SessionEndReason} from '../domain/auth/session';
import type {ApiRequest} from './apiRequest';
import type {SessionTokens} from '../types/api.generated';
import type {SendRequest} from './httpClient';

const END_REASONS: Partial<Record<FailureCode, SessionEndReason>> = {
  session_expired: 'expired',
  session_revoked: 'revoked',
  deactivated: 'deactivated',
};

export const SESSION_ENDED_RESULT = {
  error: createLocalFailure('session_ended'),
};

interface ApiSessionOptions {
  sendPublicRequest: SendRequest;
  refreshToken: string;
  /** Null after a launch; the first request then refreshes. */
  accessToken: string | null;
  onRefreshed: (tokens: SessionTokens) => void;
  /** Called when the server rejects the session. A network error never calls it. */
  onRejected: (reason: SessionEndReason) => void;
}

type AuthorizedCall<Data> = (
  headers: Record<string, string>,
) => Promise<ApiResult<Data>>;

/**
 * The requests of one sign-in. Work that holds this object cannot use a later user's tokens,
 * and receives no response after `close`.
 */
export class ApiSession {
  isClosed = false;
  readonly refreshToken: string;
  private readonly options: ApiSessionOptions;
  private accessToken: string | null;
  private expectsRevocation = false;
  private runningRefresh: Promise<ApiResult<string>> | null = null;

  constructor(options: ApiSessionOptions) {
    this.options = options;
    this.refreshToken = options.refreshToken;
    this.accessToken = options.accessToken;
  }

  close(): void {
    this.isClosed = true;
  }

  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    return this.callWithAuthorization(headers =>
      this.options.sendPublicRequest<Data>({
        ...request,
        headers: {...request.headers, ...headers},
      }),
    );
  }

  /** For a call that revokes this session: a concurrent request's 401 must not end it first. */
  async runRevokingCall<Result>(call: () => Promise<Result>): Promise<Result> {
    this.expectsRevocation = true;
    try {
      return await call();
    } finally {
      this.expectsRevocation = false;
    }
  }

  /** Runs `call`, and once more with a new access token if the server rejects the first. */
  async callWithAuthorization<Data>(
    call: AuthorizedCall<Data>,
    rejectedToken: string | null = null,
  ): Promise<ApiResult<Data>> {
    const token = await this.getAccessToken(rejectedToken);
    if (token.error) {
      return token;
    }
    const result = await this.callWhileOpen(() =>
      call({Authorization: `Bearer ${token.data}`}),
    );
    const shouldRetry =
      result.error?.code === 'unauthorized' && rejectedToken === null;
    return shouldRetry ? this.callWithAuthorization(call, token.data) : result;
  }

  /** Refreshes if the current token is `rejectedToken`. Concurrent callers share one refresh. */
  async getAccessToken(
    rejectedToken: string | null,
  ): Promise<ApiResult<string>> {
    if (this.accessToken !== null && this.accessToken !== rejectedToken) {
      return {data: this.accessToken};
    }
    this.runningRefresh ??= this.refreshAccessToken().finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  private async refreshAccessToken(): Promise<ApiResult<string>> {
    const result = await this.callWhileOpen(() =>
      this.options.sendPublicRequest<SessionTokens>({
        method: 'post',
        url: '/auth/refresh',
        data: {refresh_token: this.refreshToken},
      }),
    );
    if (result.error) {
      return result;
    }
    this.accessToken = result.data.access_token;
    this.options.onRefreshed(result.data);
    return {data: this.accessToken};
  }

  private async callWhileOpen<Data>(
    call: () => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    const result = this.isClosed ? SESSION_ENDED_RESULT : await call();
    if (this.isClosed) {
      return SESSION_ENDED_RESULT;
    }
    const endReason = result.error && END_REASONS[result.error.code];
    if (endReason && !this.expectsRevocation) {
      this.options.onRejected(endReason);
    }
    return result;
  }
}
