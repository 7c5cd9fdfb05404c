import type {Settings, Student} from '../../types/api.generated';
import type {TransactionState, UnsentChange} from '../outbox/unsentChanges';
import type {Ambiguity} from './namesakes';

/** A student with this phone's unsent changes applied. */
export interface StudentView extends Student {
  /** Negative for a student who has paid ahead. Null if the user may not know it. */
  to_collect_minor: number | null;
  ambiguity: Ambiguity | undefined;
}

/** The students, with the settings that give their amounts a currency. */
export interface Roster {
  students: StudentView[];
  settings: Settings;
}

export type PaymentStatus = 'owing' | 'waiting' | 'paid' | 'ahead';

/** Returns, by student id, how much sending `changes` would add to what they have paid. */
export function sumUnsentPayments(
  changes: UnsentChange[],
  currency: string | undefined,
): Partial<Record<string, number>> {
  const sums: Partial<Record<string, number>> = {};

  function addPayments(values: TransactionState | undefined, factor: 1 | -1) {
    const isCounted =
      values?.status === 'pending' || values?.status === 'approved';
    if (!isCounted || values.currency !== currency) {
      return;
    }
    for (const {
      student_id,
      amount_minor,
      discount_minor = 0,
    } of values.allocations) {
      const paidMinor =
        values.type === 'income' ? amount_minor : discount_minor - amount_minor;
      sums[student_id] = (sums[student_id] ?? 0) + factor * paidMinor;
    }
  }

  for (const {unsent, synced} of changes) {
    addPayments(unsent, 1);
    addPayments(synced, -1);
  }
  return sums;
}

export function toStudentView(
  student: Student,
  unsentMinor: number,
  ambiguity?: Ambiguity,
): StudentView {
  const {balance_minor: balanceMinor, pending_minor: pendingMinor} = student;
  return {
    ...student,
    ambiguity,
    to_collect_minor:
      balanceMinor === null
        ? null
        : balanceMinor - (pendingMinor ?? 0) - unsentMinor,
  };
}

export function getOwedMinor(student: StudentView): number {
  return Math.max(student.to_collect_minor ?? 0, 0);
}

export function getCreditMinor(student: StudentView): number {
  return Math.max(-(student.to_collect_minor ?? 0), 0);
}

/** One student's credit never offsets another's debt. */
export function sumOwedMinor(students: StudentView[]): number {
  return students.reduce((sum, student) => sum + getOwedMinor(student), 0);
}

/** `balanceMinor` counts only approved payments. */
export function getPaymentStatus(
  toCollectMinor: number,
  balanceMinor: number,
): PaymentStatus {
  if (toCollectMinor > 0) {
    return 'owing';
  }
  if (balanceMinor > 0) {
    return 'waiting';
  }
  return toCollectMinor < 0 ? 'ahead' : 'paid';
}

/** Returns null if the user may not know the balance. */
export function getStudentStatus({
  to_collect_minor: toCollectMinor,
  balance_minor: balanceMinor,
}: StudentView): PaymentStatus | null {
  return toCollectMinor === null
    ? null
    : getPaymentStatus(toCollectMinor, balanceMinor ?? 0);
}
