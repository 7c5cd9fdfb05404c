import {createLocalFailure} from '../domain/failure';
import {useQueryState, type QueryState} from './data/queryState';
import {useIsOnline} from './data/useIsOnline';
import {usePlatform} from './usePlatform';

export const OFFLINE_FAILURE = createLocalFailure('network_error');

/** Replaces the data of `query` with a network failure while the phone is offline. */
export function useOnlineState<Data>(
  query: QueryState<Data>,
): QueryState<Data> {
  const {connectivityMonitor} = usePlatform();
  const isOnline = useIsOnline();
  if (isOnline) {
    return query;
  }
  return {
    data: undefined,
    failure: OFFLINE_FAILURE,
    isLoading: false,
    isFetching: false,
    // The store refetches every query after a reconnect.
    refetch: () => connectivityMonitor.checkConnection(),
  };
}

type QueryResult = Parameters<typeof useQueryState>[0] & {
  currentData?: unknown;
};

/** The state of an RTK Query result for content that needs a connection. */
export function useOnlineQuery<Result extends QueryResult>(
  result: Result,
): QueryState<NonNullable<Result['currentData']>> {
  return useOnlineState(useQueryState(result, result.currentData ?? undefined));
}
