import {
  getTransactionKey,
  type TransactionView,
} from '../transactions/transactionView';

export type DayListItem =
  | {kind: 'heading'; key: string; date: string}
  | {kind: 'transaction'; key: string; transaction: TransactionView};

/** Flattens `transactions` into one heading per date, newest first, each followed by its rows. */
export function insertDayHeadings(
  transactions: TransactionView[],
): DayListItem[] {
  const rowsByDate = new Map<string, DayListItem[]>();
  for (const transaction of transactions) {
    const rows = rowsByDate.get(transaction.date) ?? [];
    rows.push({
      kind: 'transaction',
      key: getTransactionKey(transaction),
      transaction,
    });
    rowsByDate.set(transaction.date, rows);
  }
  return [...rowsByDate]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))
    .flatMap(([date, rows]) => [{kind: 'heading', key: date, date}, ...rows]);
}
