import type {Enrollment, EnrollmentValues} from '../../types/api.generated';
import {
  formatAmountInput,
  requireAmountMinor,
  type AmountFormat,
  type AmountRange,
} from '../amountText';
import {MAX_AMOUNT_MINOR} from '../money';

export const FEE_RANGE: AmountRange = {
  minimumMinor: 0,
  maximumMinor: MAX_AMOUNT_MINOR,
};
export const FEE_INTERVALS_MONTHS = [1, 3, 4, 6, 12];

/** The inputs of an enrollment, as typed. */
export interface EnrollmentFields {
  subject: string;
  teacherId: string | null;
  feeText: string;
  intervalMonths: number;
  firstMonth: string;
  lastMonth: string | null;
}

export function createBlankEnrollmentFields(
  firstMonth: string,
): EnrollmentFields {
  return {
    subject: '',
    teacherId: null,
    feeText: '',
    intervalMonths: 1,
    firstMonth,
    lastMonth: null,
  };
}

export function isEnrollmentBlank({
  subject,
  teacherId,
  feeText,
}: EnrollmentFields): boolean {
  return subject.trim() === '' && teacherId === null && feeText.trim() === '';
}

export function toEnrollmentFields(
  enrollment: Enrollment,
  format: AmountFormat,
): EnrollmentFields {
  return {
    subject: enrollment.subject ?? '',
    teacherId: enrollment.teacher_id,
    feeText: formatAmountInput(enrollment.fee_minor ?? 0, format),
    intervalMonths: enrollment.interval_months,
    firstMonth: enrollment.first_month,
    lastMonth: enrollment.last_month,
  };
}

/** `fields` must have passed the form's validation. */
export function toEnrollmentValues(
  fields: EnrollmentFields,
  format: AmountFormat,
): Required<EnrollmentValues> {
  return {
    subject: fields.subject.trim() || null,
    teacher_id: fields.teacherId,
    fee_minor: requireAmountMinor(fields.feeText, format, FEE_RANGE),
    interval_months: fields.intervalMonths,
    first_month: fields.firstMonth,
    last_month: fields.lastMonth,
  };
}
