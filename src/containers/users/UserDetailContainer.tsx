import {useState} from 'react';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {
  UserDetailScreen,
  type UserAction,
} from '../../screens/users/UserDetailScreen';
import {useListUsersQuery} from '../../store/users/usersApi';
import {UserActionSheet} from './UserActionSheet';

export function UserDetailContainer({
  navigation,
  route,
}: AppRouteProps<'UserDetail'>) {
  const users = useListUsersQuery();
  const [action, setAction] = useState<UserAction | null>(null);
  const query = useOnlineQueryState(
    users,
    users.data &&
      (users.data.find(({id}) => id === route.params.userId) ?? null),
  );
  const user = query.data;

  function openInvitationForm() {
    if (user) {
      navigation.navigate('CorrectInvitation', {user});
    }
  }

  return (
    <>
      <UserDetailScreen
        query={query}
        onSelectAction={setAction}
        onCorrectInvitation={openInvitationForm}
        onOpenDeletionRequests={() => navigation.navigate('DeletionRequests')}
        onBack={() => navigation.goBack()}
      />
      {user && action && (
        <UserActionSheet
          action={action}
          user={user}
          onRemoved={() => navigation.popTo('Users')}
          onDismiss={() => setAction(null)}
        />
      )}
    </>
  );
}
