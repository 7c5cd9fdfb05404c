import {t} from 'i18next';
import type {CurrencyUnit} from '../../domain/money';
import {getFirstDate, getMonth} from '../../domain/students/months';
import {
  listSubjects,
  listTeacherNames,
} from '../../domain/students/studentRecords';
import {
  getPaymentStatus,
  type StudentView,
} from '../../domain/students/studentView';
import {useFormatters} from '../../i18n/formatters';
import type {Enrollment} from '../../types/api.generated';

export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a code for a student whom nothing else distinguishes from a namesake. */
export function formatReference({id, ambiguity}: StudentView): string | null {
  return ambiguity === 'name_and_enrollments'
    ? t('students.reference', {code: id.slice(0, 4).toUpperCase()})
    : null;
}

/** Returns "Piano · Priya Nair". A student with a namesake always has the teacher. */
export function describeStudent(
  student: StudentView,
  {showsTeacher}: {showsTeacher: boolean},
): string {
  return joinDetails([
    student.archived && t('students.archived'),
    listSubjects(student).join(', '),
    (showsTeacher || student.ambiguity) && listTeacherNames(student).join(', '),
    formatReference(student),
  ]);
}

/** Returns "Violin with Priya Nair". */
export function formatEnrollmentTitle(enrollment: Enrollment): string {
  const subject = enrollment.subject ?? t('enrollments.title');
  const teacher = enrollment.teacher_name;
  return teacher ? t('enrollments.withTeacher', {subject, teacher}) : subject;
}

export function useStudentTexts() {
  const {formatMoney, formatDate, today} = useFormatters();

  /** Returns "Owes $60.00", "Paid, waiting for approval", "Paid up" or "$180.00 ahead". */
  function formatStatus(
    toCollectMinor: number,
    balanceMinor: number,
    currencyUnit: CurrencyUnit,
  ): string {
    return t(
      `students.statuses.${getPaymentStatus(toCollectMinor, balanceMinor)}`,
      {
        amount: formatMoney(Math.abs(toCollectMinor), currencyUnit),
      },
    );
  }

  /** Returns "$160.00 a month". */
  function formatFee(
    feeMinor: number,
    intervalMonths: number,
    currencyUnit: CurrencyUnit,
  ): string {
    return feeMinor === 0
      ? t('enrollments.noFee')
      : t(`enrollments.fees.${getIntervalName(intervalMonths)}`, {
          intervalMonths,
          amount: formatMoney(feeMinor, currencyUnit),
        });
  }

  /** Returns "since Sep 2026". */
  function formatPeriod({
    first_month: firstMonth,
    last_month: lastMonth,
  }: Enrollment): string {
    const formatMonth = (month: string) =>
      formatDate(getFirstDate(month), 'shortMonthYear');
    const first = formatMonth(firstMonth);
    if (lastMonth === null) {
      return t(
        firstMonth > getMonth(today) ? 'enrollments.from' : 'enrollments.since',
        {first},
      );
    }
    return lastMonth === firstMonth
      ? t('enrollments.during', {first})
      : t('enrollments.range', {first, last: formatMonth(lastMonth)});
  }

  return {formatStatus, formatFee, formatPeriod};
}

export function getIntervalName(intervalMonths: number) {
  if (intervalMonths === 1) {
    return 'monthly';
  }
  return intervalMonths === 12 ? 'yearly' : 'other';
}
