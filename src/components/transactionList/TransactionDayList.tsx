import {useCallback, useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getRowDetail,
  type RowContext,
} from '../../domain/transactions/rowContext';
import {
  insertDayHeadings,
  type DayListItem,
} from '../../domain/transactionList/dayHeadings';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {spacing} from '../../styles/metrics';
import {TransactionRow} from '../transactions/TransactionRow';
import {DayHeading} from './DayHeading';
import {PagedList} from '../layout/PagedList';
import type {PagedQueryState} from '../layout/PagingFooter';

interface TransactionDayListProps {
  query: PagedQueryState<TransactionView>;
  rowContext: RowContext;
  header: ReactNode;
  emptyState: ReactNode;
  offlineMessage: string;
  onOpenTransaction: (transaction: TransactionView) => void;
}

const getItemKey = (item: DayListItem) => item.key;
const getItemKind = (item: DayListItem) => item.kind;

export function TransactionDayList({
  rowContext,
  header,
  onOpenTransaction,
  ...listProps
}: TransactionDayListProps) {
  const transactions = listProps.query.data;
  const items = useMemo(
    () => transactions && insertDayHeadings(transactions),
    [transactions],
  );
  const renderItem = useCallback(
    ({item}: {item: DayListItem}) =>
      item.kind === 'heading' ? (
        <DayHeading date={item.date} />
      ) : (
        <View style={styles.row}>
          <TransactionRow
            transaction={item.transaction}
            category={rowContext.categoriesById.get(
              item.transaction.category_id,
            )}
            detail={getRowDetail(item.transaction, rowContext)}
            onPress={onOpenTransaction}
          />
        </View>
      ),
    [rowContext, onOpenTransaction],
  );
  return (
    <PagedList
      {...listProps}
      testID="transaction-list"
      items={items}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponentStyle={styles.addButtonClearance}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 4},
  row: {paddingBottom: spacing.cardGap},
  addButtonClearance: {paddingBottom: 64},
});
