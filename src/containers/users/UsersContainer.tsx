import {useCurrentUser} from '../../hooks/session/useCurrentUser';
import {useOnlineQueryState} from '../../hooks/data/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {UsersScreen} from '../../screens/users/UsersScreen';
import {useListUsersQuery} from '../../store/api/usersApi';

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
