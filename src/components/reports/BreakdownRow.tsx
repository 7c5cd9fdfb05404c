import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {RatioBar} from '../common/RatioBar';
import {Touchable} from '../common/Touchable';

interface BreakdownRowProps {
  name: string | undefined;
  avatar: ReactNode;
  /** The second line: a bar that shows `percentage`, or a caption. */
  detail: {barColor: string} | {caption: string};
  amount: string;
  percentage: number;
  onPress: () => void;
}

export function BreakdownRow({
  name,
  avatar,
  detail,
  amount,
  percentage,
  onPress,
}: BreakdownRowProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {locale} = useFormatters();
  const percentageText = t('reports.percentage', {
    value: percentage.toLocaleString(locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
  });
  return (
    <Touchable
      aria-label={[name, amount, percentageText].join(', ')}
      accessibilityHint={t('reports.openEntries')}
      onPress={onPress}
      style={styles.row}>
      {avatar}
      <View style={styles.lines}>
        <View style={[styles.line, styles.wrappingLine]}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
            {amount}
          </AppText>
        </View>
        <View style={styles.line}>
          {'caption' in detail ? (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              style={styles.detail}>
              {detail.caption}
            </AppText>
          ) : (
            <RatioBar
              ratio={percentage / 100}
              color={detail.barColor}
              trackColor={colors.outline}
              style={styles.detail}
            />
          )}
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isTabular
            style={styles.percentage}>
            {percentageText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  lines: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: 8},
  wrappingLine: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  name: {flexGrow: 1, flexShrink: 1},
  detail: {flex: 1},
  percentage: {minWidth: 52, textAlign: 'right'},
});
