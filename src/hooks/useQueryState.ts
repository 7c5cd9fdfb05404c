import {useCallback} from 'react';
import {toApiFailure} from '../domain/failure';
import type {ApiFailure} from '../domain/failure';
import {refetchQuery, type QueryResult} from '../store/baseApi';
import {useAppDispatch} from './useAppStore';
import {useRefetchWhileFocused} from './useRefetchWhileFocused';

export interface QueryState<Data> {
  data: Data | undefined;
  /** The error of the last request. `data` may still hold an earlier response. */
  failure: ApiFailure | null;
  /** There is neither data nor a failure yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** Never rejects. */
  refetch: () => Promise<void>;
}

/** Combines the request state of `query` with `data`, which may come from the offline cache. */
export function useQueryState<Data>(
  query: QueryResult,
  data: Data | undefined,
): QueryState<Data> {
  useRefetchWhileFocused(query);
  const dispatch = useAppDispatch();
  const {endpointName, originalArgs, error, isFetching} = query;
  const refetch = useCallback(
    () => dispatch(refetchQuery({endpointName, originalArgs})),
    [dispatch, endpointName, originalArgs],
  );
  const failure = error === undefined ? null : toApiFailure(error);
  return {
    data,
    failure,
    isLoading: data === undefined && failure === null,
    isFetching,
    refetch,
  };
}
