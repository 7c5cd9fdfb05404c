import type {ZodType} from 'zod';
import type {
  Conflict,
  ErrorBody,
  ErrorCode,
} from '../../src/types/api.generated';

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  authorization?: string;
  idempotencyKey?: string;
  /** The JSON body as text. */
  json?: string;
  /** The content of the multipart field `file`. */
  file?: Uint8Array<ArrayBuffer>;
}

export interface ApiResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Uint8Array<ArrayBuffer> | null;
}

/** Every other code is a validation error, 422. */
const ERROR_STATUSES: Partial<Record<ErrorCode, number>> = {
  malformed_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  session_expired: 401,
  session_revoked: 401,
  deactivated: 403,
  forbidden: 403,
  own_transaction: 403,
  not_found: 404,
  request_timeout: 408,
  status_conflict: 409,
  version_conflict: 409,
  stale_state: 409,
  user_active: 409,
  body_too_large: 413,
  file_too_large: 413,
  receipt_missing: 410,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_unavailable: 503,
};

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly field?: string,
    readonly conflict?: Conflict,
  ) {
    super(field === undefined ? code : `${field}: ${code}`);
  }
}

export function createJsonResponse(status: number, body: unknown): ApiResponse {
  return {
    status,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  };
}

export function createErrorResponse(error: ApiError): ApiResponse {
  const {code, message, field, conflict} = error;
  const body: ErrorBody = {code, message, field, conflict};
  return createJsonResponse(ERROR_STATUSES[code] ?? 422, body);
}

export function parseInput<Input>(schema: ZodType<Input>, value: unknown) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ApiError('invalid_value', result.error.issues[0]?.path.join('.'));
  }
  return result.data;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError('malformed_request');
  }
}

/** A missing body is read as an empty object. */
export function parseBody<Body>(schema: ZodType<Body>, request: ApiRequest) {
  return parseInput(schema, request.json ? parseJson(request.json) : {});
}

export function findById<Row extends {id: string}>(
  rows: Row[],
  id: string | undefined,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new ApiError('not_found');
  }
  return row;
}
