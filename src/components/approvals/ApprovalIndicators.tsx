import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import type {PendingTransaction} from '../../types/api.generated';
import {radii, sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** With less room than this for each mark, at normal text size, the buttons move below the marks. */
const MIN_MARK_WIDTH = 72;

interface IndicatorProps {
  text: string;
  icon?: IconName;
  isWarning?: boolean;
  isLink?: boolean;
}

function Indicator({text, icon, isWarning, isLink}: IndicatorProps) {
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

interface ApprovalIndicatorsProps {
  transaction: PendingTransaction;
  paymentMethodName: string | undefined;
  isClosed: boolean;
  onOpenTransaction: (reference: TransactionReference) => void;
}

/** What the reviewer should know before deciding: warnings, or else the evidence for the amount. */
export function ApprovalIndicators({
  transaction,
  paymentMethodName = '',
  isClosed,
  onOpenTransaction,
}: ApprovalIndicatorsProps) {
  const {t} = useTranslation();
  const {possible_duplicate: duplicate, attachment_count: count} = transaction;
  const {fontScale} = useWindowDimensions();
  const markCount = duplicate && isClosed ? 2 : 1;
  const evidence: IndicatorProps =
    count > 0
      ? {icon: 'paperclip', text: t('common.receiptCount', {count})}
      : {
          text:
            transaction.type === 'expense'
              ? t('approvals.noReceipt')
              : paymentMethodName,
        };

  return (
    <View
      style={[
        styles.marks,
        {flexBasis: markCount * MIN_MARK_WIDTH * fontScale},
      ]}>
      {duplicate && (
        <Touchable
          role="link"
          aria-label={t('approvals.openDuplicate', {
            number: duplicate.number,
            name: duplicate.created_by_name,
          })}
          onPress={() => onOpenTransaction(duplicate)}
          style={styles.link}>
          <Indicator
            icon="content-copy"
            text={t('approvals.possibleDuplicate')}
            isWarning
            isLink
          />
        </Touchable>
      )}
      {isClosed && (
        <Indicator
          icon="lock-outline"
          text={t('approvals.closedPeriod')}
          isWarning
        />
      )}
      {!duplicate && !isClosed && <Indicator {...evidence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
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
