import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getDroppedChangeKind} from '../../domain/outbox/droppedChanges';
import type {DroppedChange} from '../../domain/outbox/outbox';
import type {
  LocalTransaction,
  TransactionReference,
  TransactionView,
} from '../../domain/transactions/transactionView';
import {spacing} from '../../styles/metrics';
import {Notice} from '../feedback/Notice';
import {formatTransactionTitle} from '../transactionDetail/transactionTitle';

interface OutboxNoticesProps {
  droppedChanges: DroppedChange[];
  failedViews: TransactionView[];
  /** No list shows these. */
  delayedDeletions: TransactionView[];
  isOutboxUnreadable: boolean;
  onOpen: (reference: TransactionReference) => void;
}

/** Omits the amount, because the server may have another one. */
function describeTransaction(transaction: LocalTransaction): string {
  return [formatTransactionTitle(transaction), transaction.description]
    .filter(Boolean)
    .join(' · ');
}

/** A link to each transaction whose changes have not reached the server as the user intended. */
export function OutboxNotices({
  droppedChanges,
  failedViews,
  delayedDeletions,
  isOutboxUnreadable,
  onOpen,
}: OutboxNoticesProps) {
  const {t} = useTranslation();
  const linkCount =
    droppedChanges.length + failedViews.length + delayedDeletions.length;
  if (linkCount === 0 && !isOutboxUnreadable) {
    return null;
  }

  function getLinkProps(transaction: LocalTransaction) {
    return {
      detail: describeTransaction(transaction),
      onPress: () => onOpen(transaction),
    };
  }

  return (
    <View style={styles.list}>
      {isOutboxUnreadable && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('sync.unreadableTitle')}
          detail={t('sync.unreadableDetail')}
        />
      )}
      {droppedChanges.map(change => (
        <Notice
          key={change.id}
          tone="warning"
          icon="sync-alert"
          title={t(`droppedChange.titles.${getDroppedChangeKind(change)}`)}
          {...getLinkProps({...change.transaction, ...change.originalValues})}
        />
      ))}
      {failedViews.map(view => (
        <Notice
          key={view.client_id}
          tone="danger"
          icon="alert-circle-outline"
          title={t('sync.failed')}
          {...getLinkProps(view)}
        />
      ))}
      {delayedDeletions.map(view => (
        <Notice
          key={view.client_id}
          tone="info"
          icon="delete-clock-outline"
          title={t('sync.delayedDeletion')}
          {...getLinkProps(view)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.cardGap}});
