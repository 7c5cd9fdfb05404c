import type {Submission} from '../../services/apiRequest';
import type {
  CreateRecurringTransactionRequest,
  Occurrence,
  RecurringTransaction,
  ResolveOccurrencesRequest,
  ResolveOccurrencesResult,
  UpdateRecurringTransactionRequest,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

/** Both lists also depend on the date and on the choices that the school offers. */
const TOPICS = [
  'recurring_transactions',
  'settings',
  'categories',
  'payment_methods',
] as const;

export const recurringApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecurringTransactions: build.query<RecurringTransaction[], void>({
      query: () => ({method: 'get', url: '/recurring-transactions'}),
      providesTags: TOPICS,
    }),
    createRecurringTransaction: build.mutation<
      RecurringTransaction,
      CreateRecurringTransactionRequest
    >({
      query: data => ({method: 'post', url: '/recurring-transactions', data}),
      onQueryStarted: invalidateTopics('recurring_transactions'),
    }),
    updateRecurringTransaction: build.mutation<
      RecurringTransaction,
      Submission<UpdateRecurringTransactionRequest & {id: string}>
    >({
      query: ({id, submissionId, ...data}) => ({
        method: 'patch',
        url: '/recurring-transactions/{id}',
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics('recurring_transactions'),
    }),
    listOccurrences: build.query<Occurrence[], void>({
      query: () => ({method: 'get', url: '/occurrences'}),
      providesTags: TOPICS,
    }),
    resolveOccurrences: build.mutation<
      ResolveOccurrencesResult,
      Submission<ResolveOccurrencesRequest>
    >({
      query: ({submissionId, ...data}) => ({
        method: 'post',
        url: '/occurrences',
        data,
        submissionId,
      }),
      onQueryStarted: invalidateTopics(
        'recurring_transactions',
        'transactions',
      ),
    }),
  }),
});

export const {
  useCreateRecurringTransactionMutation,
  useListRecurringTransactionsQuery,
  useResolveOccurrencesMutation,
  useUpdateRecurringTransactionMutation,
} = recurringApi;
