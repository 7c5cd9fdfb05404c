import type {TransactionReference} from '../domain/transactionView';

export type TransactionRouteParams = {
  TransactionForm: undefined;
  TransactionDetail: TransactionReference;
};

export const transactionRoutes = <></>;
