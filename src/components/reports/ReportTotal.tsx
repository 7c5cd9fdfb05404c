import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {Report} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {fontFamilies} from '../../styles/typography';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

export const TOTAL_NAMES = ['income', 'expense', 'net'] as const;

export type TotalName = (typeof TOTAL_NAMES)[number];

interface ReportTotalProps {
  name: TotalName;
  report: Report;
  /** Puts the label beside the figures instead of above them. */
  isRow: boolean;
}

/** One total and, if the report has a previous period, its change from that. */
export function ReportTotal({name, report, isRow}: ReportTotalProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatMoney} = useFormatters();
  const label = name === 'net' ? t('reports.net') : t(`types.${name}`);
  const amountMinor = report[`${name}_minor`];
  const amount = formatMoney(amountMinor, report);
  // The change is absolute: a percentage is undefined or misleading if the previous total is 0 or less.
  const changeMinor = report.previous
    ? amountMinor - report.previous[`${name}_minor`]
    : 0;
  const hasChanged = changeMinor !== 0;
  const hasIncreased = changeMinor > 0;
  const isFavorable = name === 'expense' ? !hasIncreased : hasIncreased;
  const change = hasChanged
    ? formatMoney(Math.abs(changeMinor), report)
    : t('reports.unchanged');
  const changeLabel = hasChanged
    ? t(hasIncreased ? 'reports.increase' : 'reports.decrease', {
        amount: change,
      })
    : change;

  return (
    <View
      accessible
      role="group"
      aria-label={
        report.previous
          ? `${label} ${amount}, ${changeLabel}`
          : `${label} ${amount}`
      }
      style={isRow && styles.row}>
      <AppText variant="overline" color="onHeader">
        {label}
      </AppText>
      <View style={[styles.figures, isRow && styles.rowFigures]}>
        <AppText
          testID={`report-${name}`}
          variant="figure"
          color="onHeader"
          maxFontSizeMultiplier={1.6}
          style={name === 'net' && styles.net}>
          {amount}
        </AppText>
        {report.previous && (
          <View style={styles.change}>
            {hasChanged && (
              <Icon
                name={hasIncreased ? 'arrow-up-bold' : 'arrow-down-bold'}
                color={
                  isFavorable ? colors.headerPositive : colors.headerNegative
                }
                size={14}
              />
            )}
            <AppText variant="badge" color="onHeader">
              {change}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  figures: {gap: 2},
  rowFigures: {flexGrow: 1, alignItems: 'flex-end', gap: 0},
  net: {fontFamily: fontFamilies.semiBold},
  change: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
