import type {Enrollment, Student} from '../../types/api.generated';
import {sumAmounts} from '../money';
import type {Share} from '../transactionForm/shares';
import {getNextMonth} from './months';
import {getOwedMinor, type StudentView} from './studentView';

/** The students who pay one amount at one interval. */
export interface FeeGroup {
  feeMinor: number;
  intervalMonths: number;
  studentCount: number;
}

export function getFeeKey({
  feeMinor,
  intervalMonths,
}: Omit<FeeGroup, 'studentCount'>): string {
  return `${feeMinor}/${intervalMonths}`;
}

function endsBefore({last_month: lastMonth}: Enrollment, month: string) {
  return lastMonth !== null && lastMonth < month;
}

/** Prefers next month's enrollments, because a fee change leaves two for the same lessons. */
function getSingleFeeMinor(
  student: Student,
  currency: string,
  today: string,
): number {
  const nextMonth = getNextMonth(today);
  const enrollments = student.enrollments.filter(
    enrollment => enrollment.currency === currency,
  );
  const nextEnrollments = enrollments.filter(
    enrollment =>
      enrollment.first_month <= nextMonth && !endsBefore(enrollment, nextMonth),
  );
  return sumAmounts(
    (nextEnrollments.length > 0 ? nextEnrollments : enrollments).map(
      ({fee_minor}) => fee_minor,
    ),
  );
}

export function createShare(
  student: StudentView,
  currency: string,
  today: string,
): Share {
  return {
    studentId: student.id,
    suggestedMinor:
      getOwedMinor(student) ||
      getSingleFeeMinor(student, currency, today) ||
      null,
    amountText: null,
  };
}

/** Lists the fees that continue after this month, the most common first. */
export function listFeeGroups(students: Student[], today: string): FeeGroup[] {
  const nextMonth = getNextMonth(today);
  const groups = new Map<
    string,
    Omit<FeeGroup, 'studentCount'> & {studentIds: Set<string>}
  >();
  for (const {id, enrollments} of students) {
    for (const enrollment of enrollments) {
      const {fee_minor: feeMinor, interval_months: intervalMonths} = enrollment;
      if (feeMinor !== null && !endsBefore(enrollment, nextMonth)) {
        const key = getFeeKey({feeMinor, intervalMonths});
        const studentIds = groups.get(key)?.studentIds ?? new Set();
        groups.set(key, {
          feeMinor,
          intervalMonths,
          studentIds: studentIds.add(id),
        });
      }
    }
  }
  return [...groups.values()]
    .map(({studentIds, ...fee}) => ({...fee, studentCount: studentIds.size}))
    .sort((left, right) => right.studentCount - left.studentCount);
}
