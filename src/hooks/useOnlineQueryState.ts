import {createLocalFailure} from '../domain/failure';
import type {QueryResult} from '../store/baseApi';
import {usePlatform} from './usePlatform';
import {useQueryState, type QueryState} from './useQueryState';
import {useIsOnline} from './useIsOnline';

/** Like `useQueryState`, but withholds cached `data` while offline and reports a network error. */
export function useOnlineQueryState<Data>(
  query: QueryResult,
  data: Data | undefined,
): QueryState<Data> {
  const state = useQueryState(query, data);
  const {connectivityMonitor} = usePlatform();
  const isOnline = useIsOnline();
  if (isOnline) {
    return state;
  }
  return {
    data: undefined,
    failure: createLocalFailure('network_error'),
    isLoading: false,
    isFetching: false,
    // A reconnect refetches every active query.
    refetch: () => connectivityMonitor.checkConnection(),
  };
}
