import {useCurrentUser} from '../../hooks/session/useCurrentUser';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {UsersScreen} from '../../screens/users/UsersScreen';
import {useListUsersQuery} from '../../store/api/usersApi';

export function UsersContainer({navigation}: AppRouteProps<'Users'>) {
  const currentUser = useCurrentUser();
  // No live topic announces that an invitation has expired.
  const query = useOnlineQuery(
    useListUsersQuery(undefined, {refetchOnMountOrArgChange: true}),
  );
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
