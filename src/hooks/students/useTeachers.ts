import {useListUsersQuery} from '../../store/users/usersApi';
import type {User} from '../../types/api.generated';
import {useRefetchWhileFocused} from '../useRefetchWhileFocused';

/** Returns the active users and `currentTeacherId`, or undefined until they have loaded. */
export function useTeachers(
  currentTeacherId?: string | null,
): User[] | undefined {
  const {data: users} = useRefetchWhileFocused(useListUsersQuery());
  return users?.filter(({id, active}) => active || id === currentTeacherId);
}
