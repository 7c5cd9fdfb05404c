import {v4 as generateUuid} from 'uuid';
import type {Enrollment, Student} from '../../src/types/api.generated';

/** Defaults to piano with Sam Staff, for 170.00 a month since January 2020. */
export function buildEnrollment(overrides?: Partial<Enrollment>): Enrollment {
  return {
    id: generateUuid(),
    subject: 'Piano',
    teacher_id: 'sam',
    teacher_name: 'Sam Staff',
    fee_minor: 17_000,
    currency: 'USD',
    currency_exponent: 2,
    interval_months: 1,
    first_month: '2020-01',
    last_month: null,
    ...overrides,
  };
}

/** A null `balanceMinor` gives a student whom the user does not teach. */
export function buildStudent(
  name: string,
  balanceMinor: number | null,
  overrides?: Partial<Student>,
): Student {
  const isHidden = balanceMinor === null;
  return {
    id: generateUuid(),
    version: 1,
    name,
    note: null,
    archived: false,
    enrollments: [buildEnrollment(isHidden ? {fee_minor: null} : {})],
    balance_minor: balanceMinor,
    pending_minor: isHidden ? null : 0,
    ...overrides,
  };
}
