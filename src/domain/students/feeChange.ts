import type {Enrollment, Student} from '../../types/api.generated';
import {getMonthIndex} from './months';

interface FeeSelection {
  feeMinor: number;
  intervalMonths: number;
  currency: string;
  firstMonth: string;
}

/** Whether `enrollment` has the selected fee, and is due in or after `firstMonth`. */
function matchesSelection(enrollment: Enrollment, selection: FeeSelection) {
  const {feeMinor, intervalMonths, currency, firstMonth} = selection;
  const startIndex = getMonthIndex(enrollment.first_month);
  const elapsedMonths = Math.max(getMonthIndex(firstMonth) - startIndex, 0);
  const nextDueIndex =
    startIndex + Math.ceil(elapsedMonths / intervalMonths) * intervalMonths;
  return (
    enrollment.fee_minor === feeMinor &&
    enrollment.interval_months === intervalMonths &&
    enrollment.currency === currency &&
    (enrollment.last_month === null ||
      getMonthIndex(enrollment.last_month) >= nextDueIndex)
  );
}

/** Whether `enrollment` continues another of the student's enrollments at a different fee. */
function followsFeeChange(enrollment: Enrollment, student: Student) {
  return student.enrollments.some(
    previous =>
      previous.last_month !== null &&
      getMonthIndex(previous.last_month) + 1 ===
        getMonthIndex(enrollment.first_month) &&
      previous.subject === enrollment.subject &&
      previous.fee_minor !== enrollment.fee_minor &&
      previous.currency === enrollment.currency,
  );
}

/**
 * Repeats the selection of `POST /fee-changes`, which skips an enrollment whose fee already
 * changes in or after `firstMonth`, unless that is true of every match.
 */
export function countAffectedStudents(
  students: Student[],
  selection: FeeSelection,
): number {
  const matches = students
    .filter(student => !student.archived)
    .flatMap(student =>
      student.enrollments
        .filter(enrollment => matchesSelection(enrollment, selection))
        .map(enrollment => ({student, enrollment})),
    );
  const unchangedMatches = matches.filter(
    ({student, enrollment}) =>
      enrollment.first_month < selection.firstMonth ||
      !followsFeeChange(enrollment, student),
  );
  const affectedMatches =
    unchangedMatches.length > 0 ? unchangedMatches : matches;
  return new Set(affectedMatches.map(({student}) => student.id)).size;
}
