import type {Submission} from '../../services/apiRequest';
import type {
  AccountLinePage,
  AccountTotals,
  BalanceCheckDetail,
  CreateBalanceCheckRequest,
  CreateMoneyAccountRequest,
  CreateTransferRequest,
  MoneyAccount,
  RecordDifferenceRequest,
  Settlement,
  Transfer,
  UpdateMoneyAccountRequest,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';
import {CURSOR_PAGINATION, getPageParams, type Cursor} from '../pagination';

const ACCOUNT_TOPICS = ['money_accounts', 'settings', 'users'] as const;
const BALANCE_TOPICS = [...ACCOUNT_TOPICS, 'transactions'] as const;

export const balancesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMoneyAccounts: build.query<MoneyAccount[], void>({
      query: () => ({method: 'get', url: '/money-accounts'}),
      // Before set-up, no transaction changes a balance.
      providesTags: accounts =>
        accounts?.every(account => account.opening_date === null)
          ? ACCOUNT_TOPICS
          : BALANCE_TOPICS,
    }),
    createMoneyAccount: build.mutation<MoneyAccount, CreateMoneyAccountRequest>(
      {
        query: data => ({method: 'post', url: '/money-accounts', data}),
        onQueryStarted: invalidateTopics('money_accounts'),
      },
    ),
    updateMoneyAccount: build.mutation<
      MoneyAccount,
      Submission<UpdateMoneyAccountRequest & {id: string}>
    >({
      query: ({id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/money-accounts/{id}',
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('money_accounts'),
    }),
    listAccountLines: build.infiniteQuery<AccountLinePage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: id, pageParam}) => ({
        method: 'get',
        url: '/money-accounts/{id}/lines',
        pathParams: {id},
        params: getPageParams(pageParam),
      }),
      providesTags: BALANCE_TOPICS,
    }),
    listAccountTotals: build.query<
      AccountTotals[],
      {from?: string; to: string}
    >({
      query: params => ({method: 'get', url: '/money-account-totals', params}),
      providesTags: BALANCE_TOPICS,
    }),
    getSettlement: build.query<Settlement, string>({
      query: id => ({
        method: 'get',
        url: '/money-accounts/{id}/settlement',
        pathParams: {id},
      }),
      providesTags: BALANCE_TOPICS,
      // The sheet keeps the first figures that it gets, so they must be current.
      keepUnusedDataFor: 0,
    }),
    createTransfer: build.mutation<Transfer, CreateTransferRequest>({
      query: data => ({method: 'post', url: '/transfers', data}),
      onQueryStarted: invalidateTopics('money_accounts'),
    }),
    deleteTransfer: build.mutation<Transfer, string>({
      query: id => ({
        method: 'delete',
        url: '/transfers/{id}',
        pathParams: {id},
      }),
      onQueryStarted: invalidateTopics('money_accounts'),
    }),
    createBalanceCheck: build.mutation<
      BalanceCheckDetail,
      CreateBalanceCheckRequest & {accountId: string}
    >({
      query: ({accountId, ...data}) => ({
        method: 'post',
        url: '/money-accounts/{id}/checks',
        pathParams: {id: accountId},
        data,
      }),
      onQueryStarted: invalidateTopics('money_accounts'),
    }),
    getBalanceCheck: build.query<BalanceCheckDetail, string>({
      query: id => ({
        method: 'get',
        url: '/balance-checks/{id}',
        pathParams: {id},
      }),
      providesTags: BALANCE_TOPICS,
      keepUnusedDataFor: 0,
    }),
    recordDifference: build.mutation<
      BalanceCheckDetail,
      RecordDifferenceRequest & {checkId: string}
    >({
      query: ({checkId, ...data}) => ({
        method: 'post',
        url: '/balance-checks/{id}/transaction',
        pathParams: {id: checkId},
        data,
      }),
      onQueryStarted: invalidateTopics('transactions'),
    }),
  }),
});

export const {
  useCreateMoneyAccountMutation,
  useUpdateMoneyAccountMutation,
  useListAccountLinesInfiniteQuery,
  useListAccountTotalsQuery,
  useGetSettlementQuery,
  useCreateTransferMutation,
  useDeleteTransferMutation,
  useCreateBalanceCheckMutation,
  useGetBalanceCheckQuery,
  useRecordDifferenceMutation,
} = balancesApi;
