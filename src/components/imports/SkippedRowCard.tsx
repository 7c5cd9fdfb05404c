import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import type {SkippedRow} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {describeRowError} from './skipTexts';

interface SkippedRowCardProps {
  row: SkippedRow;
  isDisabled: boolean;
  /** Offered for a row that was taken for a total. */
  onInclude: () => void;
}

export function SkippedRowCard({
  row,
  isDisabled,
  onInclude,
}: SkippedRowCardProps) {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const errorText = describeRowError(row);
  return (
    <Card testID="skipped-row" style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">
          {t('importFile.row', {number: row.row_number})}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {row.text}
        </AppText>
        {errorText !== undefined && (
          <AppText variant="label" style={{color: tones.warning.foreground}}>
            {errorText}
          </AppText>
        )}
      </View>
      {row.reason === 'total_row' && (
        <Button
          label={t('importReview.include')}
          accessibilityLabel={t('importReview.includeRow', {
            number: row.row_number,
          })}
          variant="outlined"
          isSmall
          isDisabled={isDisabled}
          onPress={onInclude}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: spacing.cardGap,
  },
  texts: {flex: 1, gap: 2},
});
