import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import {useFormatters} from '../../i18n/formatters';
import type {Category} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {useTransactionSubject} from '../students/studentNames';
import {CategoryAvatar} from './CategoryAvatar';

/** The text width, at font scale 1, below which the amount wraps to the next line. */
const MIN_TEXT_WIDTH = 104;

interface TransactionSummaryProps {
  transaction: Pick<
    TransactionValues,
    'type' | 'amount_minor' | 'currency' | 'currency_exponent' | 'description'
  > &
    Partial<Pick<TransactionValues, 'allocations'>>;
  category: Category | undefined;
  /** The text after the category's name, for example the creator and the date. */
  detail: string | undefined;
  hasAttachments?: boolean;
  /** Replaces the category's icon. */
  leading?: ReactNode;
  /** The element under the amount. */
  badge?: ReactNode;
}

/** A transaction's icon, two lines of text and signed amount, for use inside a card. */
export function TransactionSummary({
  transaction,
  category,
  detail,
  hasAttachments,
  leading,
  badge,
}: TransactionSummaryProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const lineCount = useIsCompactLayout() ? 2 : 1;
  const {formatTransactionAmount} = useFormatters();
  const {type} = transaction;
  const subject = useTransactionSubject(transaction);
  const subtitle = [subject ? category?.name : t(`types.${type}`), detail]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.summary}>
      {leading ?? <CategoryAvatar category={category} />}
      <View style={styles.columns}>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText variant="bodyStrong" numberOfLines={lineCount}>
            {subject ?? category?.name}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={lineCount}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
            {hasAttachments && (
              <Icon
                name="paperclip"
                color={colors.onSurfaceVariant}
                size={14}
              />
            )}
          </View>
        </View>
        <View style={styles.figures}>
          <AppText
            variant="bodyStrong"
            color={type}
            isTabular
            maxFontSizeMultiplier={1.6}>
            {formatTransactionAmount(transaction)}
          </AppText>
          {badge}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  subtitleRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  subtitle: {flexShrink: 1},
  figures: {alignItems: 'flex-end'},
});
