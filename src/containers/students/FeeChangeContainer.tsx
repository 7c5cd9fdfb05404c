import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {requireAmountMinor} from '../../domain/amountText';
import {FEE_RANGE} from '../../domain/students/enrollmentFields';
import {countAffectedStudents} from '../../domain/students/feeChange';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useFormCurrency} from '../../hooks/students/useFormCurrency';
import {
  FeeChangeScreen,
  type FeeChangeFields,
} from '../../screens/students/FeeChangeScreen';
import {useChangeFeeMutation} from '../../store/students/studentsApi';
import type {RosterRouteProps} from './RosterLoader';

export function FeeChangeContainer({
  route,
  roster,
}: RosterRouteProps<'FeeChange'>) {
  const {groups, enrollmentId, studentName} = route.params;
  const {t} = useTranslation();
  const {currencyUnit, format} = useFormCurrency(roster.settings);
  // Like `groups`, the counts describe the roster from before the change.
  const [students] = useState(roster.students);
  const [changeFee] = useChangeFeeMutation();

  async function saveFee(
    {group, feeText, firstMonth}: FeeChangeFields,
    submissionId: string,
  ) {
    const {student_count: count} = await changeFee({
      current_fee_minor: group.feeMinor,
      interval_months: group.intervalMonths,
      enrollment_id: enrollmentId,
      fee_minor: requireAmountMinor(feeText, format, FEE_RANGE),
      first_month: firstMonth,
      submissionId,
    }).unwrap();
    showSuccessToast(t('feeChange.done', {count}));
  }

  const {formProps} = useFormRoute(saveFee);
  return (
    <FeeChangeScreen
      {...formProps}
      groups={groups}
      studentName={studentName}
      currencyUnit={currencyUnit}
      countStudents={(group, firstMonth) =>
        countAffectedStudents(students, {
          ...group,
          currency: currencyUnit.currency,
          firstMonth,
        })
      }
    />
  );
}
