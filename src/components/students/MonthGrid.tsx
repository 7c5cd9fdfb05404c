import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFirstDate, listMonthsOfYear} from '../../domain/students/months';
import {useFormatters} from '../../i18n/formatters';
import {radii, sizes, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';

/** The server's limits. */
const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;

interface MonthGridProps {
  /** Its year is shown first. */
  initialMonth: string;
  selectedMonths: string[];
  role: 'radio' | 'checkbox';
  onPress: (month: string) => void;
}

export function MonthGrid({
  initialMonth,
  selectedMonths,
  role,
  onPress,
}: MonthGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {formatDate} = useFormatters();
  const [year, setYear] = useState(Number(initialMonth.slice(0, 4)));

  function renderMonth(month: string) {
    const isSelected = selectedMonths.includes(month);
    return (
      <Touchable
        key={month}
        role={role}
        aria-checked={isSelected}
        aria-label={formatDate(getFirstDate(month), 'monthYear')}
        onPress={() => onPress(month)}
        style={[styles.month, isSelected && styles.selectedMonth]}>
        {isSelected && (
          <Icon name="check" color={colors.onPrimaryContainer} size={16} />
        )}
        <AppText
          variant="control"
          color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
          {formatDate(getFirstDate(month), 'shortMonth')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t('monthPicker.previousYear')}
          isDisabled={year === FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="section">{year}</AppText>
        <IconButton
          icon="chevron-right"
          label={t('monthPicker.nextYear')}
          isDisabled={year === LAST_YEAR}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>{listMonthsOfYear(year).map(renderMonth)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap},
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedMonth: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
