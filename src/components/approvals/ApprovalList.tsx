import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Selection} from '../../domain/approvals/selection';
import type {PendingTransaction} from '../../types/api.generated';
import {spacing} from '../../styles/metrics';
import {EmptyState} from '../feedback/EmptyState';
import {PagedList} from '../layout/PagedList';
import type {PagedQueryState} from '../layout/PagingFooter';
import {ApprovalCard, type SharedApprovalCardProps} from './ApprovalCard';
import {CellItemsContext, SlidingCell} from './SlidingCell';

export interface ApprovalListProps extends SharedApprovalCardProps {
  query: PagedQueryState<PendingTransaction>;
  /** Null outside selection mode. */
  selection: Selection | null;
}

const getItemKey = (transaction: PendingTransaction) => transaction.id;

export function ApprovalList({
  query,
  selection,
  ...cardProps
}: ApprovalListProps) {
  const {t} = useTranslation();
  return (
    <CellItemsContext value={query.data}>
      <PagedList
        testID="approval-list"
        query={query}
        items={query.data}
        keyExtractor={getItemKey}
        CellRendererComponent={SlidingCell}
        ListHeaderComponent={<View style={!selection && styles.topPadding} />}
        renderItem={({item}) => (
          <View style={styles.row}>
            <ApprovalCard
              {...cardProps}
              transaction={item}
              isSelected={selection?.has(item.id)}
            />
          </View>
        )}
        offlineMessage={t('approvals.offline')}
        emptyState={
          <EmptyState
            icon="check"
            title={t('approvals.emptyTitle')}
            message={t('approvals.emptyMessage')}
          />
        }
      />
    </CellItemsContext>
  );
}

const styles = StyleSheet.create({
  topPadding: {height: 16},
  row: {paddingBottom: spacing.cardGap},
});
