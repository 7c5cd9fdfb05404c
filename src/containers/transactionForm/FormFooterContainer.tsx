import {useNavigation} from '@react-navigation/native';
import {useCallback, useDeferredValue, useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import {FormFooter} from '../../components/transactionForm/FormFooter';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import {useOpenForm} from '../../hooks/transactionForm/useOpenForm';
import {useTransactionWrites} from '../../hooks/transactions/useTransactionWrites';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppNavigation} from '../../navigation/routes';
import type {Role} from '../../types/api.generated';

interface FormFooterContainerProps {
  form: TransactionForm;
  initialForm: OpenForm;
  isRestored: boolean;
  /** The system's picker closes before its files are ready, and a save would omit them. */
  isPicking: boolean;
  role: Role;
  currencyExponent: number;
  closedThroughDate: string | null;
  onInvalid: () => void;
}

/** Handles both ways out of the form: saving it and discarding it. */
export function FormFooterContainer({
  form: {control, getValues, handleSubmit},
  initialForm: {formId, original},
  isRestored,
  isPicking,
  onInvalid,
  ...footerProps
}: FormFooterContainerProps) {
  const navigation = useNavigation<AppNavigation>();
  const {saveTransaction} = useTransactionWrites();
  const {discardOpenForm} = useOpenForm();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const {isDirty} = useFormState({control});
  const [savedReference, setSavedReference] =
    useState<TransactionReference | null>(null);
  const isSaved = savedReference !== null;
  // Most saves finish within a frame, and opening the next screen precedes disabling the buttons.
  const isSaving = useDeferredValue(isSubmitting || isSaved);
  const hasInput = isDirty || isRestored;

  // An effect, because `DiscardGuard` must see that the form is saved before the screen is removed.
  useEffect(() => {
    if (savedReference) {
      navigation.popTo('TransactionDetail', savedReference);
    }
  }, [navigation, savedReference]);

  // A form whose changes were undone closes without a question, but still has a stored copy.
  useEffect(() => {
    if (!hasInput) {
      return navigation.addListener(
        'beforeRemove',
        () => void discardOpenForm(),
      );
    }
  }, [navigation, hasInput, discardOpenForm]);

  const submitForm = useCallback(
    ({isDraft}: {isDraft: boolean}) => {
      async function saveValues(values: TransactionValues) {
        const {addedAttachments, removedAttachmentIds} = getValues();
        setSavedReference(
          await saveTransaction({
            formId,
            original,
            values,
            addedAttachments,
            removedAttachmentIds,
            isDraft,
          }),
        );
      }
      submitRequest(handleSubmit(saveValues, onInvalid));
    },
    [
      formId,
      original,
      getValues,
      handleSubmit,
      onInvalid,
      saveTransaction,
      submitRequest,
    ],
  );

  return (
    <>
      <FormFooter
        // Revalidates the amount if the school's currency changes while the form is open.
        key={footerProps.currencyExponent}
        {...footerProps}
        control={control}
        failure={failure}
        isBusy={isPicking || isSaving}
        onSave={submitForm}
      />
      <DiscardGuard
        hasUnsavedInput={hasInput && !isSaved}
        onDiscard={() => void discardOpenForm()}
      />
    </>
  );
}
