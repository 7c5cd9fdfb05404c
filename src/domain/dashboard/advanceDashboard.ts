import type {
  Dashboard,
  Transaction,
  TransactionType,
} from '../../types/api.generated';

function isSameMonth(left: string, right: string): boolean {
  return left.slice(0, 7) === right.slice(0, 7);
}

function sumApprovedRows(rows: Transaction[], currency: string) {
  const approvedRows = rows.filter(({status}) => status === 'approved');
  const sumAmounts = (type: TransactionType) =>
    approvedRows
      .filter(row => row.type === type && row.currency === currency)
      .reduce((sum, row) => sum + row.amount_minor, 0);
  const currencies = new Set(approvedRows.map(row => row.currency));
  return {
    income_minor: sumAmounts('income'),
    expense_minor: sumAmounts('expense'),
    net_minor: sumAmounts('income') - sumAmounts('expense'),
    other_currencies: [...currencies].filter(code => code !== currency),
  };
}

/**
 * Moves a dashboard that was fetched before midnight to `today`. `latestRows` are the cached
 * transactions with the latest dates, which include those that were dated ahead.
 */
export function advanceDashboard(
  dashboard: Dashboard,
  today: string,
  latestRows: Transaction[],
): Dashboard {
  if (today <= dashboard.today) {
    return dashboard;
  }
  const monthRows = latestRows.filter(({date}) => isSameMonth(date, today));
  const todayRows = monthRows.filter(({date}) => date === today);
  return {
    ...dashboard,
    ...(!isSameMonth(dashboard.today, today) &&
      sumApprovedRows(monthRows, dashboard.currency)),
    today,
    today_count: todayRows.length,
    today_transactions: todayRows,
  };
}
