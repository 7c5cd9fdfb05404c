import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import {getSubmittedStatus} from '../../domain/outbox/userChanges';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import type {AppNavigation, AppStackParams} from '../../navigation/routes';
import {saveTransaction} from '../../store/outbox/transactionWrites';
import {useCurrentUser} from '../auth/useCurrentUser';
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
  const {role} = useCurrentUser();
  const [detailParams, setDetailParams] = useState<
    AppStackParams['TransactionDetail'] | null
  >(null);

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (detailParams && original) {
      navigation.popTo('TransactionDetail', detailParams);
    } else if (detailParams) {
      navigation.replace('TransactionDetail', detailParams);
    }
  }, [navigation, detailParams, original]);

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
    const reference = await dispatch(saveTransaction(form));
    setDetailParams({
      ...reference,
      savedStatus: isDraft ? 'draft' : getSubmittedStatus(role),
    });
  }

  function submitForm(isDraft: boolean, onInvalid: () => void) {
    submitRequest(() =>
      handleSubmit(values => saveValues(values, isDraft), onInvalid)(),
    );
  }

  return {submitForm, isSubmitting, isSaved: detailParams !== null, failure};
}
