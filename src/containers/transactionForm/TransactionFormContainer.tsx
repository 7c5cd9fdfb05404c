import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {RejectionNotice} from '../../components/transactionDetail/RejectionNotice';
import {DateField} from '../../components/transactionForm/DateField';
import {FormFooter} from '../../components/transactionForm/FormFooter';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useFormSubmission} from '../../hooks/transactionForm/useFormSubmission';
import {useStoredForm} from '../../hooks/transactionForm/useStoredForm';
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
  const {original} = initialForm;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {DatePicker} = usePlatform();
  // The system's picker closes before its files are imported, and a save would omit them.
  const [isPicking, setIsPicking] = useState(false);
  const {form, screenProps, scrollToTop} = useTransactionForm(
    initialForm,
    choices,
  );
  const storeForm = useStoredForm(form, initialForm);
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
        {...screenProps}
        title={
          original
            ? t('transactionForm.editTitle')
            : t('transactionForm.newTitle')
        }
        notice={original && <RejectionNotice transaction={original} />}
        sharesField={<SharesFieldContainer form={form} choices={choices} />}
        dateField={
          <DateField
            control={form.control}
            closedThroughDate={closedThroughDate}
            closedPeriodText={t(`transactionForm.closedPeriod.${role}`)}
            DatePicker={DatePicker}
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
            onSave={({isDraft}) => submitForm(isDraft, scrollToTop)}
          />
        }
        onClose={() => navigation.goBack()}>
        <AttachmentsFieldContainer
          form={form}
          original={original}
          storeForm={storeForm}
          onPickingChange={setIsPicking}
        />
      </TransactionFormScreen>
      <DiscardGuard
        hasUnsavedInput={hasInput && !isSaved}
        onDiscard={() => void dispatch(discardOpenForm())}
      />
    </>
  );
}
