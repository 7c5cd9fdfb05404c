import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';
import type {ScrollView} from 'react-native';
import {getFormChoices} from '../../domain/form/formInputs';
import type {OpenForm} from '../../domain/transactionForm';
import {useCurrentUser} from '../../hooks/session/useCurrentUser';
import {usePlatform} from '../../hooks/usePlatform';
import {TransactionFormScreen} from '../../screens/transactions/TransactionFormScreen';
import type {
  Category,
  PaymentMethod,
  Settings,
} from '../../services/apiTypes.generated';
import {AttachmentsFieldContainer} from './AttachmentsFieldContainer';
import {FormFooterContainer} from './FormFooterContainer';
import {useTransactionForm} from './useTransactionForm';

interface FormEditorContainerProps {
  initialForm: OpenForm;
  isRestored: boolean;
  settings: Settings;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

/** Memoised, so that background refetches do not re-render the fields. */
export const FormEditorContainer = memo(function FormEditorContainer({
  initialForm,
  isRestored,
  settings,
  categories,
  paymentMethods,
}: FormEditorContainerProps) {
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {DatePicker} = usePlatform();
  const scrollRef = useRef<ScrollView>(null);
  const choices = getFormChoices(
    {currencyUnit: settings, categories, paymentMethods},
    initialForm.original,
  );
  const {form, storeForm} = useTransactionForm(initialForm, choices);

  return (
    <TransactionFormScreen
      control={form.control}
      initialForm={initialForm}
      choices={choices}
      role={role}
      closedThroughDate={settings.closed_through_date}
      DatePicker={DatePicker}
      scrollRef={scrollRef}
      attachmentsField={
        <AttachmentsFieldContainer
          control={form.control}
          original={initialForm.original}
          storeForm={storeForm}
        />
      }
      footer={
        <FormFooterContainer
          form={form}
          initialForm={initialForm}
          isRestored={isRestored}
          role={role}
          currencyExponent={choices.currencyUnit.currency_exponent}
          closedThroughDate={settings.closed_through_date}
          onInvalid={() => scrollRef.current?.scrollTo({y: 0})}
        />
      }
      onClose={() => navigation.goBack()}
    />
  );
});
