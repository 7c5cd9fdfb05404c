import type {
  Occurrence,
  OccurrenceAction,
  OccurrenceItem,
  UnavailableValue,
} from '../../types/api.generated';
import {parseAmount, type AmountFormat} from '../amountText';
import type {CurrencyUnit} from '../money';
import {isInClosedPeriod} from '../transactions/transactionActions';

/** The server's limit on the items of one request. */
const MAX_ROW_COUNT = 200;

/** What the user has changed in a row. */
export interface RowInput {
  /** null leaves the occurrence due. */
  action?: OccurrenceAction | null;
  /** null keeps the recurring transaction's amount. */
  amountText?: string | null;
  date?: string;
}

export interface DueRow extends Required<RowInput> {
  key: string;
  occurrence: Occurrence;
  /** null if `amountText` is invalid. */
  amountMinor: number | null;
  /** The reason why the occurrence cannot be saved. */
  blocker: UnavailableValue | 'period_closed' | null;
}

interface RowRules {
  closedThroughDate: string | null;
  getAmountFormat: (currencyUnit: CurrencyUnit) => AmountFormat;
}

type OccurrenceId = Pick<Occurrence, 'recurring_transaction_id' | 'due_date'>;

export function isSameOccurrence(left: OccurrenceId, right: OccurrenceId) {
  return (
    left.recurring_transaction_id === right.recurring_transaction_id &&
    left.due_date === right.due_date
  );
}

/** Applies `inputs`, which are indexed by row key, to the occurrences that fit in one request. */
export function buildDueRows(
  occurrences: Occurrence[],
  inputs: Record<string, RowInput>,
  {closedThroughDate, getAmountFormat}: RowRules,
): DueRow[] {
  return occurrences.slice(0, MAX_ROW_COUNT).map(occurrence => {
    // The currency is in the key, so that a typed amount is never read in another one.
    const key = `${occurrence.recurring_transaction_id}/${occurrence.due_date}/${occurrence.currency}`;
    const {
      action = 'save',
      amountText = null,
      date = occurrence.due_date,
    } = inputs[key] ?? {};
    const amount =
      amountText === null
        ? {isValid: true, amountMinor: occurrence.amount_minor}
        : parseAmount(amountText, getAmountFormat(occurrence));
    const blocker =
      occurrence.unavailable_value ??
      (isInClosedPeriod(date, closedThroughDate) ? 'period_closed' : null);
    return {
      key,
      occurrence,
      action: blocker && action === 'save' ? null : action,
      amountText,
      amountMinor: amount.isValid ? amount.amountMinor : null,
      date,
      blocker,
    };
  });
}

export function countRows(rows: DueRow[], action: OccurrenceAction): number {
  return rows.filter(row => row.action === action).length;
}

/** Returns income minus expense over the rows to save. */
export function sumNetMinor(rows: DueRow[]): number {
  return rows
    .filter(row => row.action === 'save')
    .reduce(
      (sum, {occurrence, amountMinor}) =>
        sum + (occurrence.type === 'income' ? 1 : -1) * (amountMinor ?? 0),
      0,
    );
}

export function canSubmitRows(rows: DueRow[]): boolean {
  return (
    rows.some(row => row.action !== null) &&
    rows.every(row => row.action !== 'save' || row.amountMinor !== null)
  );
}

export function buildItems(rows: DueRow[]): OccurrenceItem[] {
  return rows.flatMap(({occurrence, action, amountMinor, date}) =>
    action === null
      ? []
      : {
          recurring_transaction_id: occurrence.recurring_transaction_id,
          due_date: occurrence.due_date,
          expected_version: occurrence.version,
          action,
          amount_minor: amountMinor ?? undefined,
          date,
        },
  );
}
