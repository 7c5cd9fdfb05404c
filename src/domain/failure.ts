import type {PasskeyFailureCode} from '../platform/credentials';
import type {Conflict, ErrorCode} from '../types/api.generated';

type LocalFailureCode =
  /** No response arrived: the server is unreachable or the request timed out. */
  | 'network_error'
  /** The response is not this API's, for example a Wi-Fi login page. */
  | 'unexpected_response'
  /** The session ended first, so the response was dropped. */
  | 'session_ended'
  /** The file of a queued attachment is no longer on the device. */
  | 'file_missing'
  /** The changes that the user tried to discard have reached the server. */
  | 'already_sent'
  /** An earlier attempt created the record, so the server ignored the edited retry. */
  | 'earlier_values_saved'
  /** One of several attempts with different values created the record. */
  | 'saved_values_unknown'
  /** The device's storage, keychain or another adapter threw an exception. */
  | 'device_error'
  /** The app's own code threw an exception. */
  | 'unexpected_error';

export type FailureCode = ErrorCode | LocalFailureCode | PasskeyFailureCode;

/** A serialisable error, for the Redux store. */
export interface ApiFailure {
  code: FailureCode;
  /** The HTTP status; null without a response. */
  status: number | null;
  /** The input that a validation error refers to. */
  field?: string;
  /** The cause of a `stale_state` error. */
  conflict?: Conflict;
}

export type ApiResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiFailure};

export function createLocalFailure(code: FailureCode): ApiFailure {
  return {code, status: null};
}

/** Whether the record exists, although possibly without the latest edits. */
export function isReplayFailure(failure: ApiFailure | null): boolean {
  return (
    failure?.code === 'earlier_values_saved' ||
    failure?.code === 'saved_values_unknown'
  );
}

/** The rejection of a platform adapter. */
export class DeviceError extends Error {}

export function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'status' in error
  );
}

/** Converts a caught exception or a query's `error` to an `ApiFailure`. */
export function toApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) {
    return error;
  }
  return createLocalFailure(
    error instanceof DeviceError ? 'device_error' : 'unexpected_error',
  );
}

/** An `ApiFailure` as an exception. */
export class ApiError extends Error implements ApiFailure {
  readonly code: FailureCode;
  readonly status: number | null;
  readonly field?: string;
  readonly conflict?: Conflict;

  constructor({code, status, field, conflict}: ApiFailure) {
    super(`Operation failed with code ${code}`);
    this.code = code;
    this.status = status;
    this.field = field;
    this.conflict = conflict;
  }
}

export function getDataOrThrow<Data>(result: ApiResult<Data>): Data {
  if (result.error) {
    throw new ApiError(result.error);
  }
  return result.data;
}
