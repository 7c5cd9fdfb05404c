import {useTransactionDetail} from '../../hooks/transactionDetail/useTransactionDetail';
import type {AppRouteProps} from '../../navigation/routes';
import {TransactionDetailPlaceholder} from '../../screens/transactionDetail/TransactionDetailPlaceholder';
import {TransactionDetailContainer} from './TransactionDetailContainer';

export function TransactionDetailLoader({
  navigation,
  route: {params: reference},
}: AppRouteProps<'TransactionDetail'>) {
  const {data: transaction, failure, refetch} = useTransactionDetail(reference);
  return transaction ? (
    // After "Add again", this route shows the new transaction.
    <TransactionDetailContainer
      key={reference.client_id}
      transaction={transaction}
      failure={failure}
      onRefresh={refetch}
    />
  ) : (
    <TransactionDetailPlaceholder
      failure={failure}
      onRetry={refetch}
      onBack={() => navigation.goBack()}
    />
  );
}
