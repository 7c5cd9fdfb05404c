import {listActiveRecords} from '../../domain/recurring/recurringValues';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {RecurringListScreen} from '../../screens/recurring/RecurringListScreen';
import {useListRecurringTransactionsQuery} from '../../store/recurring/recurringApi';
import {DueNoticeContainer} from './DueNoticeContainer';

export function RecurringListContainer({
  navigation,
}: AppRouteProps<'RecurringList'>) {
  const records = useListRecurringTransactionsQuery();
  const {data: occurrences = []} = useOfflineQuery('occurrences');
  const query = useOnlineQueryState(
    records,
    records.data && listActiveRecords(records.data, occurrences),
  );
  const rowContext = useRowContext();
  return (
    <RecurringListScreen
      query={query}
      rowContext={rowContext}
      dueNotice={<DueNoticeContainer />}
      onAdd={() => navigation.navigate('RecurringForm', {})}
      onEdit={id => navigation.navigate('RecurringForm', {id})}
      onBack={() => navigation.goBack()}
    />
  );
}
