import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import {Notice} from '../feedback/Notice';
import {FormTextField} from '../forms/FormTextField';
import {SelectField} from '../forms/SelectField';
import {getRequiredTextRules} from '../forms/fieldProps';

export interface SchoolFormValues {
  school_name: string;
  /** Omitted during set-up. */
  fiscal_year_start_month?: number;
}

/** A value that is chosen on a picker screen. */
export interface PickerField {
  value: string;
  displayValue: string;
  openPicker: () => void;
}

export interface SchoolPickerFields {
  currency: PickerField;
  timeZone: PickerField;
}

interface SchoolFieldsProps extends SchoolPickerFields {
  control: Control<SchoolFormValues>;
  /** The currency of existing transactions. Omitted during set-up. */
  savedCurrency?: string;
  /** Further consequences of a change from `savedCurrency`. */
  currencyWarnings?: ReactNode;
}

export function SchoolFields({
  control,
  currency,
  timeZone,
  savedCurrency = currency.value,
  currencyWarnings,
}: SchoolFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="school_name"
        label={t('school.name')}
        placeholder={t('school.namePlaceholder')}
        hint={t('school.nameHint')}
        icon="school-outline"
        autoCapitalize="words"
        enterKeyHint="done"
        rules={getRequiredTextRules(
          t('school.nameRequired'),
          MAX_TEXT_LENGTHS.schoolName,
        )}
      />
      <SelectField
        label={t('school.currency')}
        value={currency.displayValue}
        hint={t('school.currencyHint')}
        icon="cash-multiple"
        onPress={currency.openPicker}
      />
      {currency.value !== savedCurrency && (
        <Notice
          tone="warning"
          icon="information-outline"
          title={t('school.currencyChangeTitle')}
          detail={t('school.currencyChangeDetail', {
            previous: savedCurrency,
            next: currency.value,
          })}
        />
      )}
      {currency.value !== savedCurrency && currencyWarnings}
      <SelectField
        label={t('school.timeZone')}
        value={timeZone.displayValue}
        hint={t('school.timeZoneHint')}
        icon="earth"
        onPress={timeZone.openPicker}
      />
    </>
  );
}
