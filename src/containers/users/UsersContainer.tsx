import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {UsersScreen} from '../../screens/users/UsersScreen';
import {useListUsersQuery} from '../../store/users/usersApi';

export function UsersContainer({navigation}: AppRouteProps<'Users'>) {
  const currentUser = useCurrentUser();
  // No live topic announces that an invitation has expired.
  const result = useListUsersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const query = useOnlineQueryState(result, result.data);
  return (
    <UsersScreen
      query={query}
      currentUserId={currentUser.id}
      onOpenUser={user => navigation.navigate('UserDetail', {userId: user.id})}
      onOpenDeletionRequests={() => navigation.navigate('DeletionRequests')}
      onInvite={() => navigation.navigate('InviteUser')}
      onBack={() => navigation.goBack()}
    />
  );
}
