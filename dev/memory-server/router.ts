import {
  ApiError,
  createErrorResponse,
  createJsonResponse,
  type ApiRequest,
  type ApiResponse,
} from './http';
import {definePublicRoute} from './route';
import {approvalRoutes} from './routes/approvals';
import {attachmentRoutes} from './routes/attachments';
import {authRoutes} from './routes/auth';
import {closingRoutes} from './routes/closings';
import {recurringRoutes} from './routes/recurring';
import {importRoutes} from './routes/imports';
import {schoolRoutes} from './routes/school';
import {studentRoutes} from './routes/students';
import {timeZoneRoutes} from './routes/timeZones';
import {totalRoutes} from './routes/totals';
import {transactionReadRoutes} from './routes/transactionReads';
import {transactionWriteRoutes} from './routes/transactionWrites';
import {userRoutes} from './routes/users';
import type {ServerState} from './state';

const routes = [
  ...transactionWriteRoutes,
  ...transactionReadRoutes,
  ...attachmentRoutes,
  ...approvalRoutes,
  ...recurringRoutes,
  ...totalRoutes,
  ...closingRoutes,
  ...authRoutes,
  ...userRoutes,
  ...importRoutes,
  ...schoolRoutes,
  ...studentRoutes,
  ...timeZoneRoutes,
  definePublicRoute('GET /health', () => null),
  definePublicRoute('HEAD /health', () => null),
];

function dispatchRequest(state: ServerState, request: ApiRequest): ApiResponse {
  const signature = `${request.method} ${request.path}`;
  for (const route of routes) {
    const match = route.pattern.exec(signature);
    if (match) {
      return route.respond({state, request, params: match.groups ?? {}});
    }
  }
  return createJsonResponse(501, {
    code: 'internal_error',
    message: `The in-memory server does not implement ${signature}`,
  });
}

/** Handlers are synchronous and validate before they write, so each request is atomic. */
export function handleRequest(
  state: ServerState,
  request: ApiRequest,
): ApiResponse {
  try {
    return dispatchRequest(state, request);
  } catch (error) {
    if (error instanceof ApiError) {
      return createErrorResponse(error);
    }
    throw error;
  }
}
