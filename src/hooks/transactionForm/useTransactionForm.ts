import {useCallback, useEffect} from 'react';
import {useForm, type ResolverResult} from 'react-hook-form';
import {type FormChoices} from '../../domain/transactionForm/formChoices';
import {parseFormFields} from '../../domain/transactionForm/formFields';
import type {
  OpenForm,
  FormInputs,
} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import {storeOpenForm} from '../../store/transactionForm/openForm';
import {useAppDispatch} from '../useAppStore';

function validateInputs(
  inputs: FormInputs,
  choices: FormChoices,
): ResolverResult<FormInputs, TransactionValues> {
  const result = parseFormFields(inputs.fields, choices);
  return result.isValid
    ? {values: result.values, errors: {}}
    : {
        values: {},
        errors: {fields: {[result.invalidField]: {type: 'validate'}}},
      };
}

/** Holds the form's inputs and stores them on the device after each change. */
export function useTransactionForm(
  initialForm: OpenForm,
  choices: FormChoices,
) {
  const dispatch = useAppDispatch();
  const {fields, addedAttachments, removedAttachmentIds} = initialForm;
  const paymentMethodId =
    fields.paymentMethodId ?? choices.paymentMethods[0]?.id ?? null;
  const form = useForm<FormInputs, unknown, TransactionValues>({
    defaultValues: {
      fields: {...fields, paymentMethodId},
      addedAttachments,
      removedAttachmentIds,
    },
    resolver: inputs => validateInputs(inputs, choices),
  });
  const {getValues, subscribe} = form;

  const storeForm = useCallback(
    () => dispatch(storeOpenForm({...initialForm, ...getValues()})),
    [dispatch, initialForm, getValues],
  );
  useEffect(
    () =>
      subscribe({formState: {values: true}, callback: () => void storeForm()}),
    [subscribe, storeForm],
  );

  return {form, storeForm};
}
