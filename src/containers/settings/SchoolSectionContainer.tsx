import {useNavigation} from '@react-navigation/native';
import {SchoolSection} from '../../components/settings/SchoolSection';
import {countDeletionRequests} from '../../domain/users/users';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppNavigation} from '../../navigation/routes';
import {useRefetchWhileFocused} from '../../hooks/useRefetchWhileFocused';
import {useListUsersQuery} from '../../store/users/usersApi';

function countUnarchived(items: {archived: boolean}[] | undefined) {
  return items?.filter(item => !item.archived).length;
}

export function SchoolSectionContainer() {
  const navigation = useNavigation<AppNavigation>();
  const {data: settings} = useOfflineQuery('settings');
  const {data: users} = useRefetchWhileFocused(useListUsersQuery());
  const {data: categories} = useOfflineQuery('categories');
  const {data: paymentMethods} = useOfflineQuery('paymentMethods');
  const {data: students} = useOfflineQuery('students');
  return (
    <SchoolSection
      settings={settings}
      userCount={users?.filter(user => user.active).length}
      deletionRequestCount={countDeletionRequests(users ?? [])}
      studentCount={countUnarchived(students)}
      categoryCount={countUnarchived(categories)}
      paymentMethodCount={countUnarchived(paymentMethods)}
      onOpen={route => navigation.navigate(route)}
    />
  );
}
