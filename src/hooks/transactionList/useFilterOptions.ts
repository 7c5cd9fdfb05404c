import {useMemo} from 'react';
import {buildFilterOptions} from '../../components/transactionList/filterOptions';
import {useRowContext} from '../transactions/useRowContext';
import {useRefetchWhileFocused} from '../useRefetchWhileFocused';
import {useListUsersQuery} from '../../store/users/usersApi';

/** Only an admin gets options for `created_by`. */
export function useFilterOptions() {
  const rowContext = useRowContext();
  const {currentData: users} = useRefetchWhileFocused(
    useListUsersQuery(undefined, {
      skip: rowContext.viewerRole !== 'admin',
    }),
  );
  return useMemo(
    () => buildFilterOptions(rowContext, users),
    [rowContext, users],
  );
}
