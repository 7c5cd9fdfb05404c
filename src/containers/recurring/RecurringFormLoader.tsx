import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {useQueryState} from '../../hooks/useQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {useListRecurringTransactionsQuery} from '../../store/recurring/recurringApi';
import {FormChoicesLoader} from '../transactionForm/FormChoicesLoader';
import {RecurringFormContainer} from './RecurringFormContainer';

export function RecurringFormLoader({
  navigation,
  route: {params},
}: AppRouteProps<'RecurringForm'>) {
  const {t} = useTranslation();
  const records = useListRecurringTransactionsQuery();
  const record = records.data?.find(({id}) => id === params.id);
  const query = useQueryState(records, record);
  if (params.id && !record) {
    return (
      <QueryScreen
        title={t('recurringForm.editTitle')}
        query={query}
        offlineMessage={t('recurring.offline')}
        onBack={() => navigation.goBack()}
      />
    );
  }
  return (
    <FormChoicesLoader original={null}>
      {({choices}) => (
        <RecurringFormContainer record={record} choices={choices} />
      )}
    </FormChoicesLoader>
  );
}
