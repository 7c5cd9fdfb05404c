import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {getDeviceToday} from '../../domain/dates';
import {createOpenForm} from '../../domain/transactionForm/formSource';
import {useFormDefaults} from '../../hooks/transactionForm/useFormDefaults';
import {
  useCategories,
  usePaymentMethods,
  useSettings,
} from '../../hooks/school/useSchoolData';
import type {AppRouteProps} from '../../navigation/routes';
import {TransactionFormPlaceholder} from '../../screens/transactionForm/TransactionFormPlaceholder';
import {LoadedFormContainer} from './LoadedFormContainer';

export function TransactionFormContainer({
  navigation,
  route: {params: source},
}: AppRouteProps<'TransactionForm'>) {
  const settings = useSettings();
  const categories = useCategories();
  const paymentMethods = usePaymentMethods();
  const lastChoices = useFormDefaults();
  const [initialForm] = useState(() =>
    createOpenForm(source, {
      ...lastChoices,
      formId: generateUuid(),
      today: getDeviceToday(),
    }),
  );

  if (settings.data && categories.data && paymentMethods.data) {
    return (
      <LoadedFormContainer
        initialForm={initialForm}
        isRestored={source?.kind === 'restored'}
        settings={settings.data}
        categories={categories.data}
        paymentMethods={paymentMethods.data}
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
