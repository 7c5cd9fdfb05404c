import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';
import type {
  Api,
  BaseQueryApi,
  BaseQueryFn,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type {ApiFailure} from '../domain/failure';
import type {ApiRequest} from '../services/apiRequest';
import {SESSION_ENDED_RESULT} from '../services/apiSession';
import {LIVE_TOPICS} from '../services/liveUpdates';
import type {AppServices} from './appServices';

/** The tags that no live message announces. RTK Query's own invalidation handles them. */
export const LOCAL_TAGS = [
  'device_sessions',
  'passkeys',
  'failed_queries',
] as const;

/** Each live topic is the tag of the queries that depend on it. */
const ALL_TAGS = [...LIVE_TOPICS, ...LOCAL_TAGS] as const;

/** For data that never changes: only a failed query is repeated after a reconnect. */
export function provideTagOnFailure(data: unknown) {
  return data === undefined ? (['failed_queries'] as const) : [];
}

export function getServices({extra}: BaseQueryApi): AppServices {
  return extra as AppServices;
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (
  request,
  queryApi,
) =>
  getServices(queryApi).activeSession?.apiSession.sendRequest(request) ??
  SESSION_ENDED_RESULT;

export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: ALL_TAGS,
  // By default, one slow request would delay every refetch.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type Tag = (typeof ALL_TAGS)[number];

/** For code that handles any query by name. `baseApi`'s type lacks the injected endpoints. */
export const untypedApi = baseApi as unknown as Api<
  typeof sendQuery,
  Record<
    string,
    QueryDefinition<unknown, typeof sendQuery, Tag, unknown, 'api'>
  >,
  'api',
  Tag
>;

/** A thunk that an endpoint's lifecycle callback can dispatch: it reads only RTK Query's state. */
export type ApiThunk<Result = void> = ThunkAction<
  Result,
  {api: ReturnType<typeof baseApi.reducer>},
  unknown,
  UnknownAction
>;

/** The request state that every query hook returns. */
export interface QueryResult {
  endpointName?: string;
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
}

/** Unlike a query hook's `refetch`, this also works after the hook's component has unmounted. */
export function refetchQuery({
  endpointName = '',
  originalArgs,
}: Pick<QueryResult, 'endpointName' | 'originalArgs'>): ApiThunk<
  Promise<void>
> {
  return async dispatch => {
    // A skipped query has no `endpointName`.
    const endpoint = untypedApi.endpoints[endpointName];
    if (endpoint) {
      await dispatch(
        endpoint.initiate(originalArgs, {subscribe: false, forceRefetch: true}),
      );
    }
  };
}
