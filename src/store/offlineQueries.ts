import {isUnfiltered} from '../domain/transactionList/transactionFilters';
import type {Role, TransactionPage} from '../types/api.generated';
import {balancesApi} from './balances/balancesApi';
import type {ApiThunk, QueryResult} from './baseApi';
import {dashboardApi} from './dashboard/dashboardApi';
import {recurringApi} from './recurring/recurringApi';
import {schoolApi} from './school/schoolApi';
import {timeZonesApi} from './school/timeZonesApi';
import {studentsApi} from './students/studentsApi';
import {transactionsApi} from './transactions/transactionsApi';

/** Applies changed records to `data`, which has the type that the endpoint caches. */
type PatchQueryData = (data: unknown, argument?: unknown) => unknown;

interface OfflineQuery {
  endpointName: string;
  /** The only role that may request the data. Undefined for every role. */
  role: Role | undefined;
  /** Requests the data, and refetches it after each invalidation until the session ends. */
  subscribe: () => ApiThunk<unknown>;
  /** Returns the data to store, or undefined if `action` does not contain it. */
  getData: (action: unknown) => unknown;
  /** Returns the stored data after `patch`. */
  patchData: (storedData: unknown, patch: PatchQueryData) => unknown;
  /** Whether a change of role erases the stored data. */
  dependsOnRole: boolean;
}

interface Endpoint<Data> {
  matchFulfilled: (action: unknown) => action is {payload: Data};
}

interface QueryEndpoint<Data> extends Endpoint<Data> {
  name: string;
  initiate: () => ApiThunk<unknown>;
  useQuery: (argument: undefined, options: {skip: boolean}) => QueryResult;
}

/** `endpoint` takes no argument. `updatedBy` is a mutation that returns the same data. */
function defineOfflineQuery<Data>(
  endpoint: QueryEndpoint<Data>,
  {
    role,
    dependsOnRole = true,
    updatedBy,
  }: {role?: Role; dependsOnRole?: boolean; updatedBy?: Endpoint<Data>} = {},
) {
  return {
    endpointName: endpoint.name,
    role,
    dependsOnRole,
    subscribe: endpoint.initiate,
    useQuery: endpoint.useQuery,
    patchData: (data: unknown, patch: PatchQueryData) => patch(data),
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
  occurrences: defineOfflineQuery(recurringApi.endpoints.listOccurrences, {
    role: 'admin',
  }),
  settings: defineOfflineQuery(getSettings, {
    dependsOnRole: false,
    updatedBy: updateSettings,
  }),
  utcOffset: defineOfflineQuery(timeZonesApi.endpoints.getUtcOffset, {
    dependsOnRole: false,
  }),
  categories: defineOfflineQuery(listCategories, {dependsOnRole: false}),
  paymentMethods: defineOfflineQuery(listPaymentMethods, {
    dependsOnRole: false,
  }),
  students: defineOfflineQuery(studentsApi.endpoints.listStudents),
  moneyAccounts: defineOfflineQuery(balancesApi.endpoints.listMoneyAccounts),
  templates: defineOfflineQuery(listTemplates),
  /** The first page of the unfiltered transaction list. */
  firstPage: {
    endpointName: listTransactions.name,
    role: undefined,
    dependsOnRole: true,
    subscribe: (): ApiThunk<unknown> => listTransactions.initiate({}),
    patchData: (page, patch) =>
      (patch({pages: [page]}, {}) as {pages: TransactionPage[]}).pages[0],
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

export function isRolePermitted(
  role: OfflineQuery['role'],
  user: {role: Role} | null,
): boolean {
  return role === undefined || role === user?.role;
}
