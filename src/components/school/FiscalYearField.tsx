import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getPeriodRange, JANUARY} from '../../domain/periods';
import {useFormatters} from '../../i18n/formatters';
import {SelectField} from '../forms/SelectField';
import {OptionSheet} from '../sheets/OptionSheet';
import type {SchoolFormValues} from './SchoolFields';

const MONTHS = Array.from({length: 12}, (_, index) => JANUARY + index);

export function FiscalYearField({
  control,
}: {
  control: Control<SchoolFormValues>;
}) {
  const {t} = useTranslation();
  const {formatDate, today} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {field} = useController({control, name: 'fiscal_year_start_month'});
  const {from, to} = getPeriodRange('year', today, field.value);
  return (
    <>
      <SelectField
        label={t('school.fiscalYear')}
        value={formatDate(from, 'month')}
        hint={t('school.fiscalYearHint', {
          from: formatDate(from, 'dayMonthYear'),
          to: formatDate(to, 'dayMonthYear'),
        })}
        icon="calendar-range-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('school.fiscalYear')}
          options={MONTHS.map(month => ({
            value: String(month),
            title: formatDate(
              getPeriodRange('year', today, month).from,
              'month',
            ),
            subtitle: month === JANUARY ? t('school.calendarYear') : undefined,
          }))}
          selectedValue={String(field.value)}
          onSelect={month => {
            field.onChange(Number(month));
            setIsSheetOpen(false);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
