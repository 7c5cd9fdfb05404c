import {Controller, FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {
  EnrollmentInputs,
  type EnrollmentChoices,
} from '../../components/students/EnrollmentInputs';
import {MonthField} from '../../components/students/MonthField';
import type {EnrollmentFields} from '../../domain/students/enrollmentFields';

interface EnrollmentFormScreenProps
  extends FormRouteProps<EnrollmentFields>, EnrollmentChoices {
  isNew: boolean;
  initialFields: EnrollmentFields;
}

export function EnrollmentFormScreen({
  isNew,
  initialFields,
  currencyUnit,
  teachers,
  ...formProps
}: EnrollmentFormScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: initialFields});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t(isNew ? 'enrollments.newTitle' : 'enrollments.editTitle')}
      submitLabel={t('common.save')}>
      <FormProvider {...form}>
        <EnrollmentInputs
          currencyUnit={currencyUnit}
          teachers={teachers}
          feeHint={isNew ? undefined : t('enrollments.feeCorrectionHint')}
        />
      </FormProvider>
      <Controller
        control={form.control}
        name="lastMonth"
        rules={{
          validate: (lastMonth, {firstMonth}) =>
            lastMonth === null ||
            lastMonth >= firstMonth ||
            t('enrollments.lastMonthTooEarly'),
        }}
        render={({field: {value, onChange}, fieldState}) => (
          <MonthField
            label={t('enrollments.lastMonth')}
            emptyLabel={t('enrollments.noLastMonth')}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        )}
      />
    </GuardedFormScreen>
  );
}
