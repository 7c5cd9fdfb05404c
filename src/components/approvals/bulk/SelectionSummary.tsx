import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  sumSelection,
  type Selection,
} from '../../../domain/approvals/selection';
import type {RowContext} from '../../../domain/transactions/rowContext';
import {isInClosedPeriod} from '../../../domain/transactions/transactionActions';
import {useFormatters} from '../../../i18n/formatters';
import type {ReviewDecision} from '../../../types/api.generated';
import {AppText} from '../../common/AppText';
import {Notice} from '../../feedback/Notice';
import {SheetSummary} from '../../sheets/SheetSummary';
import {PaymentMethodSubtotals} from './PaymentMethodSubtotals';

interface SelectionSummaryProps extends Pick<RowContext, 'paymentMethodsById'> {
  selection: Selection;
  decision: ReviewDecision;
  closedThroughDate: string | null;
}

/** The totals, creators and warnings of a bulk review, for its confirmation sheet. */
export function SelectionSummary({
  selection,
  decision,
  paymentMethodsById,
  closedThroughDate,
}: SelectionSummaryProps) {
  const {t} = useTranslation();
  const {formatTransactionAmount} = useFormatters();
  const transactions = [...selection.values()];
  const names = new Set(transactions.map(item => item.created_by_name));
  const duplicateCount = transactions.filter(
    item => item.possible_duplicate,
  ).length;
  const closedCount = transactions.filter(item =>
    isInClosedPeriod(item.date, closedThroughDate),
  ).length;

  return (
    <>
      <SheetSummary>
        <View style={styles.lines}>
          {sumSelection(selection).map(total => (
            <View
              key={`${total.currency}/${total.type}`}
              accessible
              style={styles.total}>
              <AppText>{t(`types.${total.type}`)}</AppText>
              <AppText variant="bodyStrong" color={total.type} isTabular>
                {formatTransactionAmount(total)}
              </AppText>
            </View>
          ))}
          <PaymentMethodSubtotals
            selection={selection}
            paymentMethods={[...paymentMethodsById.values()]}
          />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('bulkReview.addedBy', {names: [...names].join(', ')})}
          </AppText>
        </View>
      </SheetSummary>
      {decision === 'approve' && duplicateCount > 0 && (
        <Notice
          tone="warning"
          icon="content-copy"
          title={t('bulkReview.duplicates', {count: duplicateCount})}
        />
      )}
      {decision === 'approve' && closedCount > 0 && (
        <Notice
          tone="warning"
          icon="lock-outline"
          title={t('bulkReview.closed', {count: closedCount})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 6},
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
