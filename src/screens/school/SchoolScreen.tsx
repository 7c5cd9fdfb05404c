import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FiscalYearField} from '../../components/school/FiscalYearField';
import {
  SchoolFields,
  type SchoolFormValues,
  type SchoolPickerFields,
} from '../../components/school/SchoolFields';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import type {Settings} from '../../types/api.generated';

interface SchoolScreenProps
  extends FormRouteProps<SchoolFormValues>, SchoolPickerFields {
  settings: Settings;
  currencyWarnings: ReactNode;
}

export function SchoolScreen({
  settings,
  currency,
  timeZone,
  currencyWarnings,
  ...formProps
}: SchoolScreenProps) {
  const {t} = useTranslation();
  const form = useForm<SchoolFormValues>({
    defaultValues: {
      school_name: settings.school_name,
      fiscal_year_start_month: settings.fiscal_year_start_month,
    },
  });
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('school.title')}
      submitLabel={t('common.save')}
      hasExternalChanges={
        currency.value !== settings.currency ||
        timeZone.value !== settings.time_zone
      }>
      <SchoolFields
        control={form.control}
        currency={currency}
        timeZone={timeZone}
        currencyWarnings={currencyWarnings}
        savedCurrency={settings.currency}
      />
      <FiscalYearField control={form.control} />
    </GuardedFormScreen>
  );
}
