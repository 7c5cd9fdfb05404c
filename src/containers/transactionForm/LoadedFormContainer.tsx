import {useMemo} from 'react';
import {getFormChoices} from '../../domain/transactionForm/formChoices';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {
  Category,
  PaymentMethod,
  Settings,
} from '../../types/api.generated';
import {FormScreenContainer} from './FormScreenContainer';
import {useTransactionForm} from './useTransactionForm';

interface LoadedFormContainerProps {
  initialForm: OpenForm;
  isRestored: boolean;
  settings: Settings;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

/** Creates the form's state, whose defaults and validation need the school's data. */
export function LoadedFormContainer({
  initialForm,
  isRestored,
  settings,
  categories,
  paymentMethods,
}: LoadedFormContainerProps) {
  const choices = useMemo(
    () =>
      getFormChoices(
        {currencyUnit: settings, categories, paymentMethods},
        initialForm.original,
      ),
    [settings, categories, paymentMethods, initialForm],
  );
  const {form, storeForm} = useTransactionForm(initialForm, choices);
  return (
    <FormScreenContainer
      form={form}
      initialForm={initialForm}
      isRestored={isRestored}
      choices={choices}
      closedThroughDate={settings.closed_through_date}
      storeForm={storeForm}
    />
  );
}
