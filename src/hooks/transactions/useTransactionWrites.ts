import {useMemo} from 'react';
import type {CompletedForm} from '../../domain/transactionForm/transactionForm';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {
  deleteTransaction,
  discardChanges,
  retryTransaction,
  saveTransaction,
  submitTransaction,
  withdrawTransaction,
} from '../../store/outbox/transactionWrites';
import {useAppDispatch} from '../useAppStore';

/** Each function resolves when the change is on disk, offline too, and rejects if it is not. */
export function useTransactionWrites() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      saveTransaction: (form: CompletedForm) => dispatch(saveTransaction(form)),
      submitTransaction: (view: TransactionView) =>
        dispatch(submitTransaction(view)),
      withdrawTransaction: (view: TransactionView) =>
        dispatch(withdrawTransaction(view)),
      deleteTransaction: (view: TransactionView, reason?: string) =>
        dispatch(deleteTransaction(view, reason)),
      retryTransaction: (view: TransactionView) =>
        dispatch(retryTransaction(view)),
      discardChanges: (view: TransactionView) => dispatch(discardChanges(view)),
    }),
    [dispatch],
  );
}
