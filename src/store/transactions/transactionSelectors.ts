import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {shallowEqual} from 'react-redux';
import {advanceDashboard} from '../../domain/dashboard/advanceDashboard';
import type {OutboxItem} from '../../domain/outbox/outbox';
import {toUnsentView} from '../../domain/outbox/outboxViews';
import {toUnsentChange} from '../../domain/outbox/unsentChanges';
import {mergeUnsentIntoDashboard} from '../../domain/transactions/transactionLists';
import {toTransactionView} from '../../domain/transactions/transactionView';
import type {
  TransactionReference,
  TransactionView,
} from '../../domain/transactions/transactionView';
import type {Transaction} from '../../types/api.generated';
import {approvalsApi} from '../approvals/approvalsApi';
import {transactionsApi} from './transactionsApi';
import type {RootState} from '../rootReducer';

const getUnsentView = weakMapMemoize(toUnsentView);

/**
 * Returns a converter for one list. An unchanged record keeps its view, also at another index,
 * so that memoised rows do not re-render.
 */
export function createViewConverter() {
  let viewsById = new Map<string | null, TransactionView>();
  return (transactions: Transaction[]): TransactionView[] => {
    const views = transactions.map(transaction =>
      copyWithStructuralSharing(
        viewsById.get(transaction.id),
        toTransactionView(transaction),
      ),
    );
    // The map also drops the second copy of a record that was redated between two page requests.
    viewsById = new Map(views.map(view => [view.id, view]));
    return [...viewsById.values()];
  };
}

const getTodayViews = createViewConverter();
const getRecentViews = createViewConverter();

export const selectUnsentViews = createSelector(
  [(state: RootState) => state.outbox.stored.entries],
  entries => Object.values(entries).map(item => getUnsentView(item)),
);

export const selectUnsentChanges = createSelector(
  [
    (state: RootState) => state.outbox.stored.entries,
    (state: RootState) => state.offlineCache.details,
    (state: RootState) => state.offlineCache.firstPage?.items,
    (state: RootState) => state.offlineCache.dashboard?.recent_transactions,
  ],
  (entries, details, firstRows = [], recentRows = []) => {
    const cachedRows = [...details, ...firstRows, ...recentRows];
    return Object.values(entries).map(item => toUnsentChange(item, cachedRows));
  },
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectSearchedRecords = createSelector(
  [
    (state: RootState) => state.offlineCache.categories,
    (state: RootState) => state.offlineCache.students,
  ],
  (categories, students) => ({categories, students}),
);

const selectCurrentDashboard = createSelector(
  [
    (state: RootState) => state.offlineCache.dashboard,
    (state: RootState) => state.today,
    (state: RootState) => state.offlineCache.firstPage,
  ],
  (dashboard, today, firstPage) =>
    dashboard && advanceDashboard(dashboard, today, firstPage?.items ?? []),
);

export const selectDashboardView = createSelector(
  [selectCurrentDashboard, selectUnsentViews],
  (dashboard, unsentViews) =>
    dashboard &&
    mergeUnsentIntoDashboard(
      {
        ...dashboard,
        today_transactions: getTodayViews(dashboard.today_transactions),
        recent_transactions: getRecentViews(dashboard.recent_transactions),
      },
      unsentViews,
    ),
);

export function selectTransactionId(
  state: RootState,
  reference: TransactionReference,
): string | null {
  return (
    reference.id ??
    state.outbox.stored.createdTransactionIds[reference.client_id] ??
    null
  );
}

export function selectCachedDetail(state: RootState, id: string | null) {
  return state.offlineCache.details.find(detail => detail.id === id);
}

/** A transaction is repeated for each cached list that contains it. */
export function listCachedRows(state: RootState): Transaction[] {
  const {dashboard, firstPage} = state.offlineCache;
  const transactionLists = transactionsApi.util
    .selectCachedArgsForQuery(state, 'listTransactions')
    .map(
      filters =>
        transactionsApi.endpoints.listTransactions.select(filters)(state).data,
    );
  const approvalLists = approvalsApi.util
    .selectCachedArgsForQuery(state, 'listApprovals')
    .map(
      filter => approvalsApi.endpoints.listApprovals.select(filter)(state).data,
    );
  const pages = [...transactionLists, ...approvalLists].flatMap(
    list => list?.pages ?? [],
  );
  return [
    ...pages.flatMap(page => page.items),
    ...(dashboard?.today_transactions ?? []),
    ...(dashboard?.recent_transactions ?? []),
    ...(firstPage?.items ?? []),
  ];
}

/** Returns the newest version of transaction `id` in any cached list. */
export function selectCachedRow(
  state: RootState,
  id: string | null,
): Transaction | undefined {
  return listCachedRows(state)
    .filter(row => row.id === id)
    .sort((left, right) => right.version - left.version)[0];
}

export function selectOutboxItem(
  state: RootState,
  reference: TransactionReference,
): OutboxItem | undefined {
  return state.outbox.stored.entries[reference.client_id];
}
