import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateRange} from '../../domain/periods';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {findPresetName} from '../../domain/transactionList/dateRanges';
import {
  getFilterRange,
  getFilterRemoval,
  type FilterName,
} from '../../domain/transactionList/filterNames';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import {useToday} from '../../i18n/useToday';
import type {DatePickerProps} from '../../platform/views';
import {spacing} from '../../styles/metrics';
import {OptionSheet} from '../sheets/OptionSheet';
import {ChipRow} from '../forms/Chip';
import {DateFilterSheet} from './DateFilterSheet';
import {describeFilters} from './describeFilters';
import {FilterChip} from './FilterChip';
import type {FilterOptions} from './filterOptions';

type SheetName = Exclude<FilterName, 'currency'>;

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
  const formatters = useFormatters();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function applyChanges(changes: TransactionFilters) {
    closeSheet();
    onChangeFilters(changes);
  }

  function formatRange(range: DateRange) {
    const presetName = findPresetName(range, today);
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

  const chips = describeFilters(filters, filterOptions, formatRange);
  const appliedChips = chips.filter(chip => chip.valueLabel !== undefined);
  const otherChips = chips.filter(chip => chip.valueLabel === undefined);
  return (
    <View style={styles.bar}>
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
      {openSheet === 'dates' && (
        <DateFilterSheet
          range={getFilterRange(filters)}
          DatePicker={DatePicker}
          onSelect={range => applyChanges(range ?? getFilterRemoval('dates'))}
          onDismiss={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'dates' && (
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

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.screen, paddingTop: 10, paddingBottom: 4},
});
