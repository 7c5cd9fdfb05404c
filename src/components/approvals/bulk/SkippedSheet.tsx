import {t} from 'i18next';
import {StyleSheet} from 'react-native';
import type {SkippedTransaction} from '../../../domain/approvals/selection';
import type {RowContext} from '../../../domain/transactions/rowContext';
import type {TransactionReference} from '../../../domain/transactions/transactionView';
import type {ErrorCode} from '../../../types/api.generated';
import {radii} from '../../../styles/metrics';
import {useAppTheme} from '../../../styles/theme';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {Touchable} from '../../common/Touchable';
import {BottomSheet} from '../../sheets/BottomSheet';
import {TransactionSummary} from '../../transactions/TransactionSummary';
import {SheetSummary} from '../../sheets/SheetSummary';

function describeSkipReason(code: ErrorCode): string {
  return code === 'version_conflict' ||
    code === 'status_conflict' ||
    code === 'period_closed'
    ? t(`bulkReview.skipReasons.${code}`)
    : t(`failures.${code}`);
}

interface SkippedSheetProps {
  title: string;
  skipped: SkippedTransaction[];
  rowContext: RowContext;
  onOpenTransaction: (reference: TransactionReference) => void;
  onDismiss: () => void;
}

/** Lists each transaction that a bulk review left unchanged, and the reason. */
export function SkippedSheet({
  title,
  skipped,
  rowContext,
  onOpenTransaction,
  onDismiss,
}: SkippedSheetProps) {
  const {tones} = useAppTheme();
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}>
      <AppText color="onSurfaceVariant">
        {t('bulkReview.skipped', {count: skipped.length})}
      </AppText>
      {skipped.map(({transaction, code}) => (
        <Touchable
          key={transaction.id}
          onPress={() => onOpenTransaction(transaction)}
          style={styles.row}>
          <SheetSummary>
            <TransactionSummary
              transaction={transaction}
              category={rowContext.categoriesById.get(transaction.category_id)}
              detail={transaction.created_by_name}
            />
            <AppText
              variant="label"
              style={[styles.reason, {color: tones.warning.foreground}]}>
              {describeSkipReason(code)}
            </AppText>
          </SheetSummary>
        </Touchable>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: radii.card},
  reason: {marginTop: 10},
});
