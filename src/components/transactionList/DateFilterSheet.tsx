import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {shiftPeriod, type DateRange} from '../../domain/periods';
import {
  findPresetName,
  listDatePresets,
} from '../../domain/transactionList/dateRanges';
import {getFilterRange} from '../../domain/transactionList/filterNames';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import {useSchoolCalendar} from '../../i18n/useSchoolCalendar';
import type {DatePickerProps} from '../../platform/views';
import {Button} from '../common/Button';
import {BottomSheet} from '../sheets/BottomSheet';
import {OptionSheet} from '../sheets/OptionSheet';
import {DateRangeFields} from '../forms/DateRangeFields';

const PERIOD_ICONS = {
  day: 'calendar-today-outline',
  week: 'calendar-week-outline',
  month: 'calendar-month-outline',
  year: 'calendar-blank-outline',
} as const;

interface DateFilterSheetProps {
  filters: TransactionFilters;
  DatePicker: ComponentType<DatePickerProps>;
  onSelect: (range: DateRange | undefined) => void;
  onDismiss: () => void;
}

export function DateFilterSheet({
  filters,
  DatePicker,
  onSelect,
  onDismiss,
}: DateFilterSheetProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const calendar = useSchoolCalendar();
  const presets = listDatePresets(calendar);
  const range = getFilterRange(filters);
  const hasDateFilter = Boolean(filters.from ?? filters.to);
  const presetName = range && findPresetName(range, calendar);
  const selectedValue = hasDateFilter ? (presetName ?? 'custom') : undefined;

  function selectOption(value: string | undefined) {
    if (value === 'custom') {
      const to = filters.to ?? calendar.today;
      setCustomRange({from: filters.from ?? shiftPeriod('month', to, 0), to});
    } else {
      onSelect(presets.find(preset => preset.name === value)?.range);
    }
  }

  if (customRange) {
    return (
      <BottomSheet
        title={t('dateRanges.custom')}
        onDismiss={onDismiss}
        footer={
          <Button
            label={t('dateRanges.apply')}
            onPress={() => onSelect(customRange)}
          />
        }>
        <DateRangeFields
          range={customRange}
          DatePicker={DatePicker}
          onChange={setCustomRange}
        />
      </BottomSheet>
    );
  }
  return (
    <OptionSheet
      title={t('filters.names.dates')}
      options={[
        {
          value: undefined,
          title: t('filters.any.dates'),
          icon: 'view-grid-outline',
        },
        ...presets.map(preset => ({
          value: preset.name,
          icon: PERIOD_ICONS[preset.period],
          title: t(`dateRanges.presets.${preset.name}`),
          subtitle: formatDateRange(preset.range, formatters),
        })),
        {
          value: 'custom',
          icon: 'calendar-edit-outline',
          title: t('dateRanges.custom'),
          subtitle:
            range && selectedValue === 'custom'
              ? formatDateRange(range, formatters)
              : t('dateRanges.customHint'),
        },
      ]}
      selectedValue={selectedValue}
      onSelect={selectOption}
      onDismiss={onDismiss}
    />
  );
}
