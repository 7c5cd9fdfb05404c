import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {useDueRows} from '../../hooks/recurring/useDueRows';
import {useDueSubmission} from '../../hooks/recurring/useDueSubmission';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {usePlatform} from '../../hooks/usePlatform';
import type {AppRouteProps} from '../../navigation/routes';
import {DueNowScreen} from '../../screens/recurring/DueNowScreen';

export function DueNowContainer({navigation}: AppRouteProps<'DueNow'>) {
  const query = useOfflineQuery('occurrences');
  const {data: settings} = useOfflineQuery('settings');
  const rowContext = useRowContext();
  const {DatePicker} = usePlatform();
  const closedThroughDate = settings?.closed_through_date ?? null;
  const {rows, hasInput, changeRow} = useDueRows(
    query.data ?? [],
    closedThroughDate,
  );
  const {isClosing, screenProps} = useDueSubmission(query, rows);
  return (
    <>
      <DueNowScreen
        {...screenProps}
        query={query}
        rows={rows}
        rowContext={rowContext}
        currencyUnit={settings}
        closedThroughDate={closedThroughDate}
        DatePicker={DatePicker}
        onChangeRow={changeRow}
        onEdit={id => navigation.navigate('RecurringForm', {id})}
        onOpenList={() => navigation.navigate('RecurringList')}
        onBack={() => navigation.goBack()}
      />
      <DiscardGuard hasUnsavedInput={hasInput && !isClosing} />
    </>
  );
}
