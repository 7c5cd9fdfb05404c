import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TransactionReference} from '../../domain/transactionView';
import type {PendingTransaction} from '../../services/apiTypes.generated';
import {radii, sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface MarkProps {
  text: string;
  icon?: IconName;
  isWarning?: boolean;
  isLink?: boolean;
}

function Mark({text, icon, isWarning, isLink}: MarkProps) {
  const {colors, tones} = useAppTheme();
  const color = isWarning ? tones.warning.foreground : colors.onSurfaceVariant;
  return (
    <View style={styles.mark}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText
        variant="caption"
        style={[styles.text, isLink && styles.linkText, {color}]}>
        {text}
      </AppText>
    </View>
  );
}

interface ApprovalMarksProps {
  transaction: PendingTransaction;
  paymentMethodName: string | undefined;
  isClosed: boolean;
  onOpenTransaction: (reference: TransactionReference) => void;
}

/** What the reviewer should know before deciding: warnings, or else the evidence for the amount. */
export function ApprovalMarks({
  transaction,
  paymentMethodName = '',
  isClosed,
  onOpenTransaction,
}: ApprovalMarksProps) {
  const {t} = useTranslation();
  const {possible_duplicate: duplicate, attachment_count: count} = transaction;

  if (duplicate || isClosed) {
    return (
      <View style={styles.warnings}>
        {duplicate && (
          <Touchable
            role="link"
            aria-label={t('approvals.openDuplicate', {
              number: duplicate.number,
              name: duplicate.created_by_name,
            })}
            onPress={() => onOpenTransaction(duplicate)}
            style={styles.link}>
            <Mark
              icon="content-copy"
              text={t('approvals.possibleDuplicate')}
              isWarning
              isLink
            />
          </Touchable>
        )}
        {isClosed && (
          <Mark
            icon="lock-outline"
            text={t('approvals.closedPeriod')}
            isWarning
          />
        )}
      </View>
    );
  }
  if (count > 0) {
    return <Mark icon="paperclip" text={t('common.receiptCount', {count})} />;
  }
  return (
    <Mark
      text={
        transaction.type === 'expense'
          ? t('approvals.noReceipt')
          : paymentMethodName
      }
    />
  );
}

const styles = StyleSheet.create({
  warnings: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    pointerEvents: 'box-none',
  },
  link: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  mark: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
  linkText: {textDecorationLine: 'underline'},
});
