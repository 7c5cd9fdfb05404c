import {buildEnrollment, buildStudent} from '../../../dev/testing/students';
import type {Enrollment} from '../../types/api.generated';
import {countAffectedStudents} from './feeChange';

const SELECTION = {
  feeMinor: 13_000,
  intervalMonths: 1,
  currency: 'USD',
  firstMonth: '2026-04',
};

function buildEnrolledStudent(...enrollments: Partial<Enrollment>[]) {
  return buildStudent('Ada', 0, {
    enrollments: enrollments.map(buildEnrollment),
  });
}

const UNCHANGED = buildEnrolledStudent({fee_minor: 13_000});
const RAISED = buildEnrolledStudent(
  {fee_minor: 12_000, last_month: '2026-03'},
  {fee_minor: 13_000, first_month: '2026-04'},
);

test('a student whose fee already changes in that month is not counted', () => {
  expect(countAffectedStudents([UNCHANGED, RAISED], SELECTION)).toBe(1);
});

test('a student whose fee changed in an earlier month is counted', () => {
  const selection = {...SELECTION, firstMonth: '2026-05'};

  expect(countAffectedStudents([UNCHANGED, RAISED], selection)).toBe(2);
});

test('an already changed fee is counted if no other matches', () => {
  expect(countAffectedStudents([RAISED], SELECTION)).toBe(1);
});

test('a student who enrolls in that month is counted', () => {
  const student = buildEnrolledStudent({
    fee_minor: 13_000,
    first_month: '2026-04',
  });

  expect(countAffectedStudents([UNCHANGED, student], SELECTION)).toBe(2);
});

test('an enrollment that ends before its next due month is not counted', () => {
  const student = buildEnrolledStudent({
    fee_minor: 13_000,
    interval_months: 3,
    first_month: '2026-03',
    last_month: '2026-05',
  });

  expect(
    countAffectedStudents([student], {...SELECTION, intervalMonths: 3}),
  ).toBe(0);
});
