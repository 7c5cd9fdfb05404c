import {isUnfiltered} from '../domain/transactionList/transactionFilters';
import type {ApiThunk, QueryResult} from './baseApi';
import {dashboardApi} from './dashboard/dashboardApi';
import {schoolApi} from './school/schoolApi';
import {transactionsApi} from './transactions/transactionsApi';

interface OfflineQuery {
  /** Requests the data, and refetches it after each invalidation until the session ends. */
  subscribe: () => ApiThunk<unknown>;
  /** Returns the data to store, or undefined if `action` does not contain it. */
  getData: (action: unknown) => unknown;
  /** Whether a change of role erases the stored data. */
  dependsOnRole: boolean;
}

interface Endpoint<Data> {
  matchFulfilled: (action: unknown) => action is {payload: Data};
}

interface QueryEndpoint<Data> extends Endpoint<Data> {
  initiate: () => ApiThunk<unknown>;
  useQuery: () => QueryResult;
}

/** `endpoint` takes no argument. `updatedBy` is a mutation that returns the same data. */
function defineOfflineQuery<Data>(
  endpoint: QueryEndpoint<Data>,
  {
    dependsOnRole = true,
    updatedBy,
  }: {dependsOnRole?: boolean; updatedBy?: Endpoint<Data>} = {},
) {
  return {
    dependsOnRole,
    subscribe: endpoint.initiate,
    useQuery: endpoint.useQuery,
    getData: (action: unknown) =>
      endpoint.matchFulfilled(action) || updatedBy?.matchFulfilled(action)
        ? action.payload
        : undefined,
  };
}

const {getDashboard} = dashboardApi.endpoints;
const {getSettings, updateSettings, listCategories, listPaymentMethods} =
  schoolApi.endpoints;
const {listTemplates, listTransactions} = transactionsApi.endpoints;

/** The queries that are kept offline. Each key is a field of the stored cache. */
export const OFFLINE_QUERIES = {
  dashboard: defineOfflineQuery(getDashboard),
  settings: defineOfflineQuery(getSettings, {
    dependsOnRole: false,
    updatedBy: updateSettings,
  }),
  categories: defineOfflineQuery(listCategories, {dependsOnRole: false}),
  paymentMethods: defineOfflineQuery(listPaymentMethods, {
    dependsOnRole: false,
  }),
  templates: defineOfflineQuery(listTemplates),
  /** The first page of the unfiltered transaction list. */
  firstPage: {
    dependsOnRole: true,
    subscribe: (): ApiThunk<unknown> => listTransactions.initiate({}),
    getData: action =>
      listTransactions.matchFulfilled(action) &&
      isUnfiltered(action.meta.arg.originalArgs)
        ? action.payload.pages[0]
        : undefined,
  },
} satisfies Record<string, OfflineQuery>;

export type OfflineQueryName = keyof typeof OFFLINE_QUERIES;

export type OfflineData = {
  [Name in OfflineQueryName]?: ReturnType<
    (typeof OFFLINE_QUERIES)[Name]['getData']
  >;
};

export const OFFLINE_QUERY_NAMES = Object.keys(
  OFFLINE_QUERIES,
) as OfflineQueryName[];
