import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {PendingSection} from '../../components/closing/PendingSection';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useTransactionList} from '../../hooks/transactionList/useTransactionList';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {AppNavigation} from '../../navigation/routes';
import type {ClosingPreview} from '../../types/api.generated';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';

export function PendingSectionContainer({preview}: {preview: ClosingPreview}) {
  const {from, through, pending_count: pendingCount} = preview;
  const navigation = useNavigation<AppNavigation>();
  const filters = useMemo<TransactionFilters>(
    () => ({status: 'pending', from: from ?? undefined, to: through}),
    [from, through],
  );
  const query = useTransactionList(filters);
  const {categoriesById} = useRowContext();
  const openTransaction = useOpenTransaction();
  return (
    <PendingSection
      pendingCount={pendingCount}
      query={query}
      categoriesById={categoriesById}
      onOpenTransaction={openTransaction}
      onOpenList={() =>
        navigation.popTo('Tabs', {screen: 'Transactions', params: {filters}})
      }
    />
  );
}
