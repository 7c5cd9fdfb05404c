import {useNavigation} from '@react-navigation/native';
import {memo, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {usePlatform} from '../../hooks/usePlatform';
import {TransactionFormScreen} from '../../screens/transactionForm/TransactionFormScreen';
import {AttachmentsFieldContainer} from './AttachmentsFieldContainer';
import {FormFooterContainer} from './FormFooterContainer';

interface FormScreenContainerProps {
  form: TransactionForm;
  initialForm: OpenForm;
  isRestored: boolean;
  choices: FormChoices;
  closedThroughDate: string | null;
  storeForm: () => Promise<void>;
}

/** Memoised, so that neither a refetch nor the state of `useForm` re-renders the fields. */
export const FormScreenContainer = memo(function FormScreenContainer({
  form,
  initialForm,
  isRestored,
  choices,
  closedThroughDate,
  storeForm,
}: FormScreenContainerProps) {
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {DatePicker} = usePlatform();
  const scrollRef = useRef<ScrollView>(null);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <TransactionFormScreen
      control={form.control}
      initialForm={initialForm}
      choices={choices}
      role={role}
      closedThroughDate={closedThroughDate}
      DatePicker={DatePicker}
      scrollRef={scrollRef}
      attachmentsField={
        <AttachmentsFieldContainer
          form={form}
          original={initialForm.original}
          storeForm={storeForm}
          onPickingChange={setIsPicking}
        />
      }
      footer={
        <FormFooterContainer
          form={form}
          initialForm={initialForm}
          isRestored={isRestored}
          isPicking={isPicking}
          role={role}
          currencyExponent={choices.currencyUnit.currency_exponent}
          closedThroughDate={closedThroughDate}
          onInvalid={() => scrollRef.current?.scrollTo({y: 0})}
        />
      }
      onClose={() => navigation.goBack()}
    />
  );
});
