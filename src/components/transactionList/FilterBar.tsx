import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateRange} from '../../domain/periods';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {findPresetName} from '../../domain/transactionList/dateRanges';
import {
  getFilterRemoval,
  type FilterName,
} from '../../domain/transactionList/filterNames';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import {useSchoolCalendar} from '../../i18n/useSchoolCalendar';
import type {DatePickerProps} from '../../platform/views';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {IconButton} from '../common/IconButton';
import {OptionSheet} from '../sheets/OptionSheet';
import {ChipRow} from '../forms/Chip';
import {DateFilterSheet} from './DateFilterSheet';
import {describeFilters} from './describeFilters';
import {FilterChip} from './FilterChip';
import {FilterMenuSheet, type SheetName} from './FilterMenuSheet';
import type {FilterOptions} from './filterOptions';

export interface FilterBarProps {
  filters: TransactionFilters;
  /** A filter without options has no chip until it is applied. */
  filterOptions: FilterOptions;
  DatePicker: ComponentType<DatePickerProps>;
  onChangeFilters: (changes: TransactionFilters) => void;
}

export function FilterBar({
  filters,
  filterOptions,
  DatePicker,
  onChangeFilters,
}: FilterBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const calendar = useSchoolCalendar();
  const [openSheet, setOpenSheet] = useState<SheetName | 'menu' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function applyChanges(changes: TransactionFilters) {
    closeSheet();
    onChangeFilters(changes);
  }

  function formatRange(range: DateRange) {
    const presetName = findPresetName(range, calendar);
    return presetName
      ? t(`dateRanges.presets.${presetName}`)
      : formatDateRange(range, formatters);
  }

  function hasSheet(name: FilterName): name is SheetName {
    return (
      name === 'dates' ||
      (name !== 'currency' && filterOptions[name].length > 0)
    );
  }

  const chips = describeFilters(
    filters,
    filterOptions,
    formatters,
    formatRange,
  );
  const appliedChips = chips.filter(chip => chip.valueLabel !== undefined);
  const otherChips = chips.filter(chip => chip.valueLabel === undefined);
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        {/* The key resets the scroll offset, so that `appliedChips` are visible. */}
        <ChipRow key={appliedChips.map(chip => chip.name).join()}>
          {[...appliedChips, ...otherChips].map(({name, valueLabel}) => (
            <FilterChip
              key={name}
              name={name}
              valueLabel={valueLabel}
              onOpen={hasSheet(name) ? () => setOpenSheet(name) : undefined}
              onRemove={() => onChangeFilters(getFilterRemoval(name))}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.divider} />
      <IconButton
        icon="tune-variant"
        label={t('filters.all')}
        color="primary"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <FilterMenuSheet
          filters={chips.flatMap(({name, valueLabel}) =>
            hasSheet(name) ? {name, valueLabel} : [],
          )}
          onSelect={setOpenSheet}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateFilterSheet
          filters={filters}
          DatePicker={DatePicker}
          onSelect={range => applyChanges(range ?? getFilterRemoval('dates'))}
          onDismiss={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'menu' && openSheet !== 'dates' && (
        <OptionSheet
          title={t(`filters.names.${openSheet}`)}
          options={[
            {
              value: undefined,
              title: t(`filters.any.${openSheet}`),
              icon: 'view-grid-outline',
            },
            ...filterOptions[openSheet],
          ]}
          selectedValue={filters[openSheet]}
          onSelect={value => applyChanges({[openSheet]: value})}
          onDismiss={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 4,
    paddingEnd: 8,
  },
  chips: {flex: 1, paddingHorizontal: spacing.screen},
  divider: {width: 1, height: 36, backgroundColor: colors.outline},
}));
