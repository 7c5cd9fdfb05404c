import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormAmountInput} from '../../components/forms/FormAmountInput';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {LabeledField} from '../../components/forms/LabeledField';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {MonthField} from '../../components/students/MonthField';
import {useStudentTexts} from '../../components/students/studentTexts';
import type {CurrencyUnit} from '../../domain/money';
import {FEE_RANGE} from '../../domain/students/enrollmentFields';
import {getFeeKey, type FeeGroup} from '../../domain/students/fees';
import {getMonth, getNextMonth} from '../../domain/students/months';
import {useToday} from '../../i18n/useToday';

export interface FeeChangeFields {
  group: FeeGroup;
  feeText: string;
  firstMonth: string;
}

interface FeeChangeScreenProps extends FormRouteProps<FeeChangeFields> {
  /** At least one. The first is preselected. */
  groups: FeeGroup[];
  /** Set if the change is limited to one enrollment. */
  studentName: string | undefined;
  currencyUnit: CurrencyUnit;
  countStudents: (group: FeeGroup, firstMonth: string) => number;
}

export function FeeChangeScreen({
  groups,
  studentName,
  currencyUnit,
  countStudents,
  ...formProps
}: FeeChangeScreenProps) {
  const {t} = useTranslation();
  const {formatFee} = useStudentTexts();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<FeeChangeFields>({
    defaultValues: {
      group: groups[0],
      feeText: '',
      firstMonth: getNextMonth(today),
    },
  });
  const {control} = form;
  const {value: selectedGroup, onChange: changeGroup} = useController({
    control,
    name: 'group',
  }).field;
  const {value: firstMonth, onChange: changeMonth} = useController({
    control,
    name: 'firstMonth',
  }).field;

  // The roster omits ended enrollments, which the count for this month or an earlier one needs.
  const formatStudentCount = (group: FeeGroup) =>
    firstMonth > getMonth(today)
      ? t('students.studentCount', {count: countStudents(group, firstMonth)})
      : undefined;
  const describeGroup = (group: FeeGroup) => ({
    title: formatFee(group.feeMinor, group.intervalMonths, currencyUnit),
    subtitle: studentName ?? formatStudentCount(group),
  });

  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('feeChange.title')}
      submitLabel={t('feeChange.submit')}>
      <LabeledField label={t('feeChange.currentFee')}>
        <ListGroup>
          <ListRow
            icon="account-music-outline"
            {...describeGroup(selectedGroup)}
            onPress={groups.length > 1 ? () => setIsSheetOpen(true) : undefined}
          />
        </ListGroup>
      </LabeledField>
      <FormAmountInput
        control={control}
        name="feeText"
        label={t('feeChange.newFee')}
        currencyUnit={currencyUnit}
        range={FEE_RANGE}
        requiredMessage={t('feeChange.newFeeRequired')}
      />
      <MonthField
        label={t('feeChange.firstMonth')}
        hint={t('feeChange.firstMonthHint')}
        value={firstMonth}
        onChange={changeMonth}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('feeChange.currentFee')}
          options={groups.map(group => ({
            value: getFeeKey(group),
            ...describeGroup(group),
          }))}
          selectedValue={getFeeKey(selectedGroup)}
          onSelect={key => {
            setIsSheetOpen(false);
            changeGroup(groups.find(group => getFeeKey(group) === key));
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </GuardedFormScreen>
  );
}
