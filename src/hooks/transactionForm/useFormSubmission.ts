import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import type {AppNavigation} from '../../navigation/routes';
import {saveTransaction} from '../../store/outbox/transactionWrites';
import {useAppDispatch} from '../useAppStore';
import {useSubmission} from '../useSubmission';

/** Saves the form to the outbox, then replaces it with the transaction's detail screen. */
export function useFormSubmission(
  {getValues, handleSubmit}: TransactionForm,
  {formId, original}: OpenForm,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [savedReference, setSavedReference] =
    useState<TransactionReference | null>(null);

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (savedReference) {
      navigation.popTo('TransactionDetail', savedReference);
    }
  }, [navigation, savedReference]);

  async function saveValues(values: TransactionValues, isDraft: boolean) {
    const {addedAttachments, removedAttachmentIds} = getValues();
    const form = {
      formId,
      original,
      values,
      addedAttachments,
      removedAttachmentIds,
      isDraft,
    };
    setSavedReference(await dispatch(saveTransaction(form)));
  }

  function submitForm(isDraft: boolean, onInvalid: () => void) {
    submitRequest(() =>
      handleSubmit(values => saveValues(values, isDraft), onInvalid)(),
    );
  }

  return {submitForm, isSubmitting, isSaved: savedReference !== null, failure};
}
