import {useNavigation} from '@react-navigation/native';
import {DueNotice} from '../../components/recurring/DueNotice';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppNavigation} from '../../navigation/routes';

export function DueNoticeContainer() {
  const navigation = useNavigation<AppNavigation>();
  const {data: occurrences = []} = useOfflineQuery('occurrences');
  return (
    <DueNotice
      dueCount={occurrences.length}
      onPress={() => navigation.navigate('DueNow', undefined, {pop: true})}
    />
  );
}
