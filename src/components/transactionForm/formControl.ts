import type {Control, UseFormReturn} from 'react-hook-form';
import type {FormInputs} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';

export type TransactionForm = UseFormReturn<
  FormInputs,
  unknown,
  TransactionValues
>;

export type FormControl = Control<FormInputs, unknown, TransactionValues>;
