import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import type {PendingTransaction} from '../../types/api.generated';
import {radii, sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** The width per indicator, at font scale 1, below which the buttons wrap to the next line. */
const MIN_INDICATOR_WIDTH = 72;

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
    <View style={styles.indicator}>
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

/** Shows the duplicate and closed-period warnings, or else the attachment count or payment method. */
export function ApprovalIndicators({
  transaction,
  paymentMethodName = '',
  isClosed,
  onOpenTransaction,
}: ApprovalIndicatorsProps) {
  const {t} = useTranslation();
  const {possible_duplicate: duplicate, attachment_count: count} = transaction;
  const {fontScale} = useWindowDimensions();
  const indicatorCount = duplicate && isClosed ? 2 : 1;
  const defaultIndicator: IndicatorProps =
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
        styles.indicators,
        {flexBasis: indicatorCount * MIN_INDICATOR_WIDTH * fontScale},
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
      {!duplicate && !isClosed && <Indicator {...defaultIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicators: {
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
  indicator: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
  linkText: {textDecorationLine: 'underline'},
});
