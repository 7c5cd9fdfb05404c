import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../styles/metrics';
import type {ImportPreview} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {MonthSheet} from './MonthSheet';
import {PreviewTotals} from './PreviewTotals';
import {StudentSheet} from './StudentSheet';

/** The totals, and a link to their breakdown by month or by student. */
export function TotalsSection({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const BreakdownSheet = preview.roster ? StudentSheet : MonthSheet;
  return (
    <View>
      <PreviewTotals preview={preview} />
      <Touchable onPress={() => setIsBreakdownOpen(true)} style={styles.link}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('importReview.compare')}
        </AppText>
        <AppText variant="label" color="primary">
          {preview.roster
            ? t('importReview.seeStudents')
            : t('importReview.seeMonths')}
        </AppText>
      </Touchable>
      {isBreakdownOpen && (
        <BreakdownSheet
          preview={preview}
          onDismiss={() => setIsBreakdownOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    paddingHorizontal: 2,
    paddingVertical: 8,
    // The touch target extends into the gap before the next section.
    marginBottom: -14,
  },
});
