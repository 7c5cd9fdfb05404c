import type {Control, UseFormReturn} from 'react-hook-form';
import type {FormInputs} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';

export type TransactionForm = UseFormReturn<
  FormInputs,
  unknown,
  TransactionValues
>;

/** Each field subscribes to its own value, so a change re-renders only that field. */
export type FormControl = Control<FormInputs, unknown, TransactionValues>;
