import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  getFormChoices,
  type FormChoices,
} from '../../domain/transactionForm/formChoices';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {TransactionFormPlaceholder} from '../../screens/transactionForm/TransactionFormPlaceholder';

export interface LoadedChoices {
  choices: FormChoices;
  closedThroughDate: string | null;
}

interface FormChoicesLoaderProps {
  original: TransactionView | null;
  children: (loaded: LoadedChoices) => ReactNode;
}

/** Waits for the school's data, which a form's defaults and validation need. */
export function FormChoicesLoader({
  original,
  children,
}: FormChoicesLoaderProps) {
  const navigation = useNavigation();
  const settings = useOfflineQuery('settings');
  const categories = useOfflineQuery('categories');
  const paymentMethods = useOfflineQuery('paymentMethods');

  if (settings.data && categories.data && paymentMethods.data) {
    const schoolChoices = {
      currencyUnit: settings.data,
      categories: categories.data,
      paymentMethods: paymentMethods.data,
    };
    return children({
      choices: getFormChoices(schoolChoices, original),
      closedThroughDate: settings.data.closed_through_date,
    });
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
