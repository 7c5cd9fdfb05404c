import {IMPORT_TIMEOUT_MS} from '../../domain/imports/limits';
import type {
  ImportAnswers,
  ImportPreview,
  ImportRecord,
  SkippedGroup,
  SkippedRow,
} from '../../types/api.generated';
import {baseApi, provideTagOnFailure} from '../baseApi';
import {invalidateTopics} from '../cache/cacheActions';

const importsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listImports: build.query<ImportRecord[], void>({
      query: () => ({method: 'get', url: '/imports'}),
      providesTags: ['transactions', 'students'],
    }),
    answerImport: build.mutation<ImportPreview, ImportAnswers & {id: string}>({
      query: ({id, ...data}) => ({
        method: 'patch',
        url: '/imports/{id}',
        pathParams: {id},
        data,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    }),
    listSkippedRows: build.infiniteQuery<
      SkippedRow[],
      SkippedGroup & {id: string},
      number
    >({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages, _lastParam, _params, group) =>
          pages.flat().length < group.row_count
            ? lastPage[lastPage.length - 1]?.row_number
            : undefined,
      },
      query: ({queryArg: {id, reason}, pageParam}) => ({
        method: 'get',
        url: '/imports/{id}/skipped-rows',
        pathParams: {id},
        params: {reason, after_row_number: pageParam},
        timeout: IMPORT_TIMEOUT_MS,
      }),
      providesTags: provideTagOnFailure,
      // Any answer can change the rows.
      keepUnusedDataFor: 0,
    }),
    discardImport: build.mutation<void, string>({
      query: id => ({method: 'delete', url: '/imports/{id}', pathParams: {id}}),
    }),
    commitImport: build.mutation<
      ImportRecord,
      Pick<ImportPreview, 'id' | 'fingerprint'>
    >({
      query: ({id, fingerprint}) => ({
        method: 'post',
        url: '/imports/{id}/commit',
        pathParams: {id},
        data: {expected_fingerprint: fingerprint},
        timeout: IMPORT_TIMEOUT_MS,
      }),
      onQueryStarted: invalidateTopics(
        'transactions',
        'students',
        'categories',
        'payment_methods',
      ),
    }),
    undoImport: build.mutation<ImportRecord, string>({
      query: id => ({
        method: 'post',
        url: '/imports/{id}/undo',
        pathParams: {id},
        timeout: IMPORT_TIMEOUT_MS,
      }),
      onQueryStarted: invalidateTopics('transactions', 'students'),
    }),
  }),
});

export const {
  useListImportsQuery,
  useAnswerImportMutation,
  useListSkippedRowsInfiniteQuery,
  useDiscardImportMutation,
  useCommitImportMutation,
  useUndoImportMutation,
} = importsApi;
