import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {toApiFailure} from '../domain/failure';
import {isUnfiltered} from '../domain/transactionList/transactionFilters';
import {
  applyToDashboard,
  applyToPages,
} from '../domain/transactions/transactionLists';
import type {
  Category,
  Dashboard,
  PaymentMethod,
  Settings,
  TransactionDetail,
  TransactionPage,
  TransactionTemplate,
  User,
} from '../types/api.generated';
import {schoolApi} from './school/schoolApi';
import {
  transactionsApi,
  transactionWritten,
} from './transactions/transactionsApi';
import {sessionEnded} from './auth/sessionSlice';

export const MAX_CACHED_DETAILS = 50;

/**
 * The last responses that the app needs offline. RTK Query's own entries cannot serve: an
 * invalidation removes those that no screen is showing.
 */
interface OfflineCache {
  owner?: Pick<User, 'id' | 'role'>;
  settings?: Settings;
  categories?: Category[];
  paymentMethods?: PaymentMethod[];
  templates?: TransactionTemplate[];
  dashboard?: Dashboard;
  /** Of the unfiltered transaction list. */
  firstPage?: TransactionPage;
  /** Most recently received first. */
  details: TransactionDetail[];
}

const initialState: OfflineCache = {details: []};

/** Keeps the identity of unchanged objects, so that a refetch neither re-renders nor rewrites them. */
function mergeChanges(
  draft: OfflineCache,
  changes: Partial<OfflineCache>,
): OfflineCache {
  const cache = original(draft);
  return copyWithStructuralSharing(cache, {...cache, ...changes});
}

function addDetail(
  details: TransactionDetail[],
  detail: TransactionDetail,
): TransactionDetail[] {
  return [detail, ...details.filter(({id}) => id !== detail.id)].slice(
    0,
    MAX_CACHED_DETAILS,
  );
}

const school = schoolApi.endpoints;
const transactions = transactionsApi.endpoints;

const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    /** Drops whatever was fetched by another user or with another role's permissions. */
    cacheOwnerChanged(state, {payload: {id, role}}: PayloadAction<User>) {
      const emptyCache = {...initialState, owner: {id, role}};
      if (state.owner?.id !== id) {
        return emptyCache;
      }
      const {settings, categories, paymentMethods} = state;
      return state.owner.role === role
        ? state
        : {...emptyCache, settings, categories, paymentMethods};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(transactionWritten, (draft, {payload}) => {
        const cache = original(draft);
        return {
          ...cache,
          details: addDetail(cache.details, payload),
          dashboard:
            cache.dashboard && applyToDashboard(cache.dashboard, payload),
          firstPage:
            cache.firstPage && applyToPages([cache.firstPage], payload, {})[0],
        };
      })
      .addMatcher(
        isAnyOf(
          school.getSettings.matchFulfilled,
          school.updateSettings.matchFulfilled,
        ),
        (state, {payload}) => mergeChanges(state, {settings: payload}),
      )
      .addMatcher(school.listCategories.matchFulfilled, (state, {payload}) =>
        mergeChanges(state, {categories: payload}),
      )
      .addMatcher(
        school.listPaymentMethods.matchFulfilled,
        (state, {payload}) => mergeChanges(state, {paymentMethods: payload}),
      )
      .addMatcher(
        transactions.listTemplates.matchFulfilled,
        (state, {payload}) => mergeChanges(state, {templates: payload}),
      )
      .addMatcher(
        transactions.getDashboard.matchFulfilled,
        (state, {payload}) => mergeChanges(state, {dashboard: payload}),
      )
      .addMatcher(
        transactions.listTransactions.matchFulfilled,
        (state, {payload, meta}) =>
          isUnfiltered(meta.arg.originalArgs)
            ? mergeChanges(state, {firstPage: payload.pages[0]})
            : state,
      )
      .addMatcher(
        transactions.getTransaction.matchFulfilled,
        (state, {payload}) => {
          state.details = addDetail(original(state).details, payload);
        },
      )
      .addMatcher(
        transactions.getTransaction.matchRejected,
        (state, {payload, meta}) => {
          if (toApiFailure(payload).code === 'not_found') {
            state.details = state.details.filter(
              ({id}) => id !== meta.arg.originalArgs,
            );
          }
        },
      ),
});

export const offlineCacheReducer = offlineCacheSlice.reducer;
export const {cacheOwnerChanged} = offlineCacheSlice.actions;
