import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormFooter} from '../../components/transactionForm/FormFooter';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useFormSubmission} from '../../hooks/transactionForm/useFormSubmission';
import {useTransactionForm} from '../../hooks/transactionForm/useTransactionForm';
import {useAppDispatch} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {TransactionFormScreen} from '../../screens/transactionForm/TransactionFormScreen';
import {discardOpenForm} from '../../store/transactionForm/openForm';
import {AttachmentsFieldContainer} from '../attachments/AttachmentsFieldContainer';
import {SharesFieldContainer} from './SharesFieldContainer';

interface TransactionFormContainerProps {
  initialForm: OpenForm;
  isRestored: boolean;
  choices: FormChoices;
  closedThroughDate: string | null;
}

export function TransactionFormContainer({
  initialForm,
  isRestored,
  choices,
  closedThroughDate,
}: TransactionFormContainerProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {DatePicker} = usePlatform();
  const scrollRef = useRef<ScrollView>(null);
  // The system's picker closes before its files are imported, and a save would omit them.
  const [isPicking, setIsPicking] = useState(false);
  const {form, storeForm, changeType, changeCategory} = useTransactionForm(
    initialForm,
    choices,
  );
  const {submitForm, isSubmitting, isSaved, failure} = useFormSubmission(
    form,
    initialForm,
  );
  const hasInput = form.formState.isDirty || isRestored;

  // A form whose changes were reverted closes without a confirmation, but still has a stored copy.
  useEffect(() => {
    if (!hasInput) {
      return navigation.addListener(
        'beforeRemove',
        () => void dispatch(discardOpenForm()),
      );
    }
  }, [navigation, hasInput, dispatch]);

  return (
    <>
      <TransactionFormScreen
        control={form.control}
        initialForm={initialForm}
        choices={choices}
        role={role}
        closedThroughDate={closedThroughDate}
        DatePicker={DatePicker}
        scrollRef={scrollRef}
        sharesField={<SharesFieldContainer form={form} choices={choices} />}
        attachmentsField={
          <AttachmentsFieldContainer
            form={form}
            original={initialForm.original}
            storeForm={storeForm}
            onPickingChange={setIsPicking}
          />
        }
        footer={
          <FormFooter
            control={form.control}
            role={role}
            currencyUnit={choices.currencyUnit}
            closedThroughDate={closedThroughDate}
            failure={failure}
            isBusy={isPicking || isSubmitting || isSaved}
            onSave={({isDraft}) =>
              submitForm(isDraft, () => scrollRef.current?.scrollTo({y: 0}))
            }
          />
        }
        onChangeType={changeType}
        onChangeCategory={changeCategory}
        onClose={() => navigation.goBack()}
      />
      <DiscardGuard
        hasUnsavedInput={hasInput && !isSaved}
        onDiscard={() => void dispatch(discardOpenForm())}
      />
    </>
  );
}
