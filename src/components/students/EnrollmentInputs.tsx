import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {
  FEE_INTERVALS_MONTHS,
  FEE_RANGE,
  isEnrollmentBlank,
  type EnrollmentFields,
} from '../../domain/students/enrollmentFields';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {User} from '../../types/api.generated';
import {ChipRow, RadioChip} from '../forms/Chip';
import {getOptionalTextRules} from '../forms/fieldProps';
import {FormAmountInput} from '../forms/FormAmountInput';
import {FormTextField} from '../forms/FormTextField';
import {MonthField} from './MonthField';
import {getIntervalName} from './studentTexts';
import {TeacherField} from './TeacherField';

export interface EnrollmentChoices {
  currencyUnit: CurrencyUnit;
  teachers: User[] | undefined;
}

interface EnrollmentInputsProps extends EnrollmentChoices {
  /** Whether the form is valid while all of these inputs are blank. */
  isOptional?: boolean;
  feeHint?: string;
}

/** The inputs of the `EnrollmentFields` in the enclosing `FormProvider`, except `lastMonth`. */
export function EnrollmentInputs({
  currencyUnit,
  teachers,
  isOptional,
  feeHint,
}: EnrollmentInputsProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<EnrollmentFields>();
  return (
    <>
      <FormTextField
        control={control}
        name="subject"
        label={t('enrollments.subject')}
        placeholder={t('enrollments.subjectPlaceholder')}
        rules={getOptionalTextRules(MAX_TEXT_LENGTHS.subject)}
      />
      <Controller
        control={control}
        name="teacherId"
        render={({field: {value, onChange}}) => (
          <TeacherField teachers={teachers} value={value} onChange={onChange} />
        )}
      />
      <View style={styles.fee}>
        <FormAmountInput
          control={control}
          name="feeText"
          label={t('enrollments.feeLabel')}
          currencyUnit={currencyUnit}
          range={FEE_RANGE}
          hint={feeHint}
          requiredMessage={t('enrollments.feeRequired')}
          isOptional={isOptional ? isEnrollmentBlank : undefined}
        />
        <Controller
          control={control}
          name="intervalMonths"
          render={({field: {value, onChange}}) => (
            <ChipRow
              role="radiogroup"
              aria-label={t('enrollments.intervalLabel')}>
              {FEE_INTERVALS_MONTHS.map(intervalMonths => (
                <RadioChip
                  key={intervalMonths}
                  label={t(
                    `enrollments.intervals.${getIntervalName(intervalMonths)}`,
                    {intervalMonths},
                  )}
                  isSelected={intervalMonths === value}
                  onPress={() => onChange(intervalMonths)}
                />
              ))}
            </ChipRow>
          )}
        />
      </View>
      <Controller
        control={control}
        name="firstMonth"
        render={({field: {value, onChange}}) => (
          <MonthField
            label={t('enrollments.firstMonth')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({fee: {gap: 4, marginBottom: -4}});
