import {useMemo} from 'react';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {
  discardOpenForm,
  getOpenForm,
  storeOpenForm,
} from '../../store/transactionForm/openForm';
import {useAppDispatch} from '../useAppStore';

export function useOpenForm() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      getOpenForm: () => dispatch(getOpenForm()),
      storeOpenForm: (form: OpenForm) => dispatch(storeOpenForm(form)),
      discardOpenForm: () => dispatch(discardOpenForm()),
    }),
    [dispatch],
  );
}
