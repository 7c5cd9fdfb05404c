import type {
  Dashboard,
  Transaction,
  TransactionPage,
} from '../../types/api.generated';
import {matchesFilters} from '../transactionList/transactionFilters';
import type {TransactionFilters} from '../transactionList/transactionFilters';
import type {LocalTransaction, TransactionView} from './transactionView';
import type {SearchedRecords} from '../transactionList/transactionSearch';

const RECENT_COUNT = 10;

type DashboardOf<Row> = Omit<
  Dashboard,
  'today_transactions' | 'recent_transactions'
> & {
  today_transactions: Row[];
  recent_transactions: Row[];
};

export type DashboardView = DashboardOf<TransactionView>;

/** Whether `left` is listed above `right`. */
type Ordering = (left: LocalTransaction, right: LocalTransaction) => boolean;

const isCreatedLater: Ordering = (left, right) =>
  Date.parse(left.created_at) > Date.parse(right.created_at);

const isDatedLater: Ordering = (left, right) =>
  left.date === right.date
    ? isCreatedLater(left, right)
    : left.date > right.date;

/** Replaces, inserts or removes `row`. */
function updateRows<Row extends LocalTransaction>(
  rows: Row[],
  row: Row,
  isIncluded: boolean,
  isAbove: Ordering,
): Row[] {
  const previous = rows.find(
    other =>
      other.client_id === row.client_id && other.created_by === row.created_by,
  );
  if (isIncluded && previous?.date === row.date) {
    return rows.map(other => (other === previous ? row : other));
  }
  const updatedRows = rows.filter(other => other !== previous);
  if (isIncluded) {
    const index = updatedRows.findIndex(other => !isAbove(other, row));
    updatedRows.splice(index === -1 ? updatedRows.length : index, 0, row);
  }
  return updatedRows;
}

function updateDashboardRows<Row extends LocalTransaction>(
  dashboard: DashboardOf<Row>,
  row: Row,
  isVisible: boolean,
): DashboardOf<Row> {
  const isToday = isVisible && row.date === dashboard.today;
  const todayRows = updateRows(
    dashboard.today_transactions,
    row,
    isToday,
    isCreatedLater,
  );
  const addedCount = todayRows.length - dashboard.today_transactions.length;
  return {
    ...dashboard,
    today_count: dashboard.today_count + addedCount,
    today_transactions: todayRows,
    recent_transactions: updateRows(
      dashboard.recent_transactions,
      row,
      isVisible,
      isCreatedLater,
    ),
  };
}

export function hasNewerVersion(
  rows: Transaction[],
  {id, version}: Transaction,
): boolean {
  return rows.some(row => row.id === id && row.version > version);
}

/** Applies a changed transaction to the cached lists. The totals wait for the refetch. */
export function applyToDashboard(
  dashboard: Dashboard,
  transaction: Transaction,
): Dashboard {
  const {today_transactions, recent_transactions} = dashboard;
  if (
    hasNewerVersion(
      [...today_transactions, ...recent_transactions],
      transaction,
    )
  ) {
    return dashboard;
  }
  const updated = updateDashboardRows(
    dashboard,
    transaction,
    transaction.status !== 'deleted',
  );
  return {
    ...updated,
    recent_transactions: updated.recent_transactions.slice(0, RECENT_COUNT),
  };
}

/** Applies a changed transaction to cached pages. A row beyond them arrives with a later page. */
export function applyToPages(
  pages: TransactionPage[],
  transaction: Transaction,
  filters: TransactionFilters,
  searchedRecords: SearchedRecords,
): TransactionPage[] {
  if (pages.some(({items}) => hasNewerVersion(items, transaction))) {
    return pages;
  }
  const targetPage = pages.find(
    ({items, next_cursor}) =>
      next_cursor === null ||
      items.some(other => !isDatedLater(other, transaction)),
  );
  return pages.map(page => {
    const isIncluded =
      page === targetPage &&
      matchesFilters(transaction, filters, searchedRecords);
    return {
      ...page,
      items: updateRows(page.items, transaction, isIncluded, isDatedLater),
    };
  });
}

function isQueuedDeletion(view: TransactionView): boolean {
  return view.status === 'deleted' && view.display_status === 'queued';
}

/** Every unsent transaction stays in the recent list, so that a rejected one is always seen. */
export function mergeUnsentIntoDashboard(
  dashboard: DashboardView,
  unsentViews: TransactionView[],
): DashboardView {
  const merged = unsentViews.reduce(
    (result, view) =>
      updateDashboardRows(result, view, !isQueuedDeletion(view)),
    dashboard,
  );
  return {
    ...merged,
    recent_transactions: merged.recent_transactions.filter(
      (view, index) => index < RECENT_COUNT || unsentViews.includes(view),
    ),
  };
}

function isUnsentViewListed(
  view: TransactionView,
  filters: TransactionFilters,
  searchedRecords: SearchedRecords,
): boolean {
  if (view.status === 'deleted') {
    // Only the deletion of an approved transaction can be rejected.
    return (
      !isQueuedDeletion(view) &&
      matchesFilters({...view, status: 'approved'}, filters, searchedRecords)
    );
  }
  // The approved rows must add up to the reports, which count only what the server has.
  return (
    filters.status !== 'approved' &&
    matchesFilters(view, filters, searchedRecords)
  );
}

export function mergeUnsentIntoList(
  views: TransactionView[],
  unsentViews: TransactionView[],
  filters: TransactionFilters,
  searchedRecords: SearchedRecords,
): TransactionView[] {
  return unsentViews.reduce(
    (result, view) =>
      updateRows(
        result,
        view,
        isUnsentViewListed(view, filters, searchedRecords),
        isDatedLater,
      ),
    views,
  );
}
