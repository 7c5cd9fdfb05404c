import {isRolePermitted, OFFLINE_QUERIES} from '../store/offlineQueries';
import type {OfflineData, OfflineQueryName} from '../store/offlineQueries';
import {useAppSelector} from './useAppStore';
import {useQueryState, type QueryState} from './useQueryState';

/** Returns the stored data of the query `name`, with the state of its last request. */
export function useOfflineQuery<
  Name extends Exclude<OfflineQueryName, 'firstPage'>,
>(name: Name) {
  const {role, useQuery} = OFFLINE_QUERIES[name];
  const skip = useAppSelector(
    state => !isRolePermitted(role, state.session.user),
  );
  return useQueryState(
    useQuery(undefined, {skip}),
    useAppSelector(state => state.offlineCache[name]),
  ) as QueryState<NonNullable<OfflineData[Name]>>;
}
