import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {UnresolvedSection} from '../../components/closing/UnresolvedSection';
import type {UnresolvedStatus} from '../../domain/closing/closing';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useTransactionList} from '../../hooks/transactionList/useTransactionList';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {AppNavigation} from '../../navigation/routes';
import type {ClosingPreview} from '../../types/api.generated';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';

interface UnresolvedSectionContainerProps {
  preview: ClosingPreview;
  status: UnresolvedStatus;
}

export function UnresolvedSectionContainer({
  preview,
  status,
}: UnresolvedSectionContainerProps) {
  const {from, through} = preview;
  const navigation = useNavigation<AppNavigation>();
  const filters = useMemo<TransactionFilters>(
    () => ({status, from: from ?? undefined, to: through}),
    [status, from, through],
  );
  const query = useTransactionList(filters);
  const {categoriesById} = useRowContext();
  const openTransaction = useOpenTransaction();
  return (
    <UnresolvedSection
      status={status}
      count={preview[`${status}_count`]}
      query={query}
      categoriesById={categoriesById}
      onOpenTransaction={openTransaction}
      onOpenList={() =>
        navigation.popTo('Tabs', {screen: 'Transactions', params: {filters}})
      }
    />
  );
}
