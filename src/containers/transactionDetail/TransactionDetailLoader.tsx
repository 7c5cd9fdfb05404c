import {useTransactionDetail} from '../../hooks/transactionDetail/useTransactionDetail';
import type {AppRouteProps} from '../../navigation/routes';
import {TransactionDetailPlaceholder} from '../../screens/transactionDetail/TransactionDetailPlaceholder';
import {DroppedChangesContainer} from '../outbox/DroppedChangesContainer';
import {TransactionDetailContainer} from './TransactionDetailContainer';

export function TransactionDetailLoader({
  navigation,
  route: {params},
}: AppRouteProps<'TransactionDetail'>) {
  const {data: transaction, failure, refetch} = useTransactionDetail(params);
  return transaction ? (
    <TransactionDetailContainer
      savedStatus={params.savedStatus}
      transaction={transaction}
      failure={failure}
      onRefresh={refetch}
    />
  ) : (
    <TransactionDetailPlaceholder
      failure={failure}
      droppedChanges={
        <DroppedChangesContainer
          clientId={params.client_id}
          transaction={undefined}
        />
      }
      onRetry={refetch}
      onBack={() => navigation.goBack()}
    />
  );
}
