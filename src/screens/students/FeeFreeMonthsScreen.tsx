import isEqual from 'fast-deep-equal';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Introduction} from '../../components/common/Introduction';
import {Notice} from '../../components/feedback/Notice';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {MonthGrid} from '../../components/students/MonthGrid';
import {getMonth} from '../../domain/students/months';
import {useToday} from '../../i18n/useToday';
import type {Settings} from '../../types/api.generated';

export type FeeFreeMonthsFields = Pick<Settings, 'fee_free_months'>;

interface FeeFreeMonthsScreenProps extends FormRouteProps<FeeFreeMonthsFields> {
  initialFields: FeeFreeMonthsFields;
}

export function FeeFreeMonthsScreen({
  initialFields,
  ...formProps
}: FeeFreeMonthsScreenProps) {
  const {t} = useTranslation();
  const currentMonth = getMonth(useToday());
  const form = useForm({defaultValues: initialFields});
  const {value: months, onChange} = useController({
    control: form.control,
    name: 'fee_free_months',
  }).field;
  const hasStarted = (month: string) => month <= currentMonth;
  const changesBalances = !isEqual(
    months.filter(hasStarted),
    initialFields.fee_free_months.filter(hasStarted),
  );

  function toggleMonth(month: string) {
    onChange(
      months.includes(month)
        ? months.filter(other => other !== month)
        : [...months, month].sort(),
    );
  }

  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('feeFreeMonths.title')}
      submitLabel={t('common.save')}>
      <Introduction
        icon="beach"
        title={t('feeFreeMonths.introductionTitle')}
        message={t('feeFreeMonths.introduction')}
      />
      <MonthGrid
        role="checkbox"
        initialMonth={currentMonth}
        selectedMonths={months}
        onPress={toggleMonth}
      />
      {changesBalances && (
        <Notice
          tone="warning"
          icon="information-outline"
          title={t('feeFreeMonths.pastWarning')}
        />
      )}
    </GuardedFormScreen>
  );
}
