import {useCallback, useEffect} from 'react';
import type {TransactionForm} from '../../components/transactionForm/formControl';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {storeOpenForm} from '../../store/transactionForm/openForm';
import {useAppDispatch} from '../useAppStore';

/** Stores the form on the device after each change. Returns the function that stores it. */
export function useStoredForm(
  {getValues, subscribe}: TransactionForm,
  initialForm: OpenForm,
) {
  const dispatch = useAppDispatch();
  const storeForm = useCallback(
    () => dispatch(storeOpenForm({...initialForm, ...getValues()})),
    [dispatch, initialForm, getValues],
  );
  useEffect(
    () =>
      subscribe({formState: {values: true}, callback: () => void storeForm()}),
    [subscribe, storeForm],
  );
  return storeForm;
}
