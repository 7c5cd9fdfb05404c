import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {getFormChoices} from '../../domain/transactionForm/formChoices';
import {createOpenForm} from '../../domain/transactionForm/formSource';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useFormatters} from '../../i18n/formatters';
import type {AppRouteProps} from '../../navigation/routes';
import {TransactionFormPlaceholder} from '../../screens/transactionForm/TransactionFormPlaceholder';
import {TransactionFormContainer} from './TransactionFormContainer';

/** Waits for the school's data, which the form's defaults and validation need. */
export function TransactionFormLoader({
  navigation,
  route: {params: source},
}: AppRouteProps<'TransactionForm'>) {
  const settings = useOfflineQuery('settings');
  const categories = useOfflineQuery('categories');
  const paymentMethods = useOfflineQuery('paymentMethods');
  const formDefaults = useAppSelector(state => state.session.formDefaults);
  const {today, decimalSeparator} = useFormatters();
  const [initialForm] = useState(() =>
    createOpenForm(source, {
      ...formDefaults,
      formId: generateUuid(),
      today,
      decimalSeparator,
    }),
  );

  if (settings.data && categories.data && paymentMethods.data) {
    const schoolChoices = {
      currencyUnit: settings.data,
      categories: categories.data,
      paymentMethods: paymentMethods.data,
    };
    return (
      <TransactionFormContainer
        initialForm={initialForm}
        isRestored={source?.kind === 'restored'}
        choices={getFormChoices(schoolChoices, initialForm.original)}
        closedThroughDate={settings.data.closed_through_date}
      />
    );
  }
  return (
    <TransactionFormPlaceholder
      failure={settings.failure ?? categories.failure ?? paymentMethods.failure}
      onRetry={() =>
        Promise.all([
          settings.refetch(),
          categories.refetch(),
          paymentMethods.refetch(),
        ])
      }
      onClose={() => navigation.goBack()}
    />
  );
}
