import {useState} from 'react';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {
  UserDetailScreen,
  type UserAction,
} from '../../screens/users/UserDetailScreen';
import {useListUsersQuery} from '../../store/api/usersApi';
import {UserActionSheet} from './UserActionSheet';

export function UserDetailContainer({
  navigation,
  route,
}: AppRouteProps<'UserDetail'>) {
  const {data: users, ...queryStatus} = useOnlineQuery(useListUsersQuery());
  const [action, setAction] = useState<UserAction | null>(null);
  const user =
    users && (users.find(({id}) => id === route.params.userId) ?? null);

  return (
    <>
      <UserDetailScreen
        query={{...queryStatus, data: user}}
        onSelectAction={setAction}
        onOpenDeletionRequests={() => navigation.navigate('DeletionRequests')}
        onBack={() => navigation.goBack()}
      />
      {user && action && (
        <UserActionSheet
          action={action}
          user={user}
          onDismiss={() => setAction(null)}
        />
      )}
    </>
  );
}
