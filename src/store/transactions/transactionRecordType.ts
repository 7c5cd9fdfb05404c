import type {InfiniteData} from '@reduxjs/toolkit/query/react';
import {
  applyToApprovalPages,
  changesDuplicateWarning,
} from '../../domain/approvals/approvalPages';
import {
  matchesFilters,
  type TransactionFilters,
} from '../../domain/transactionList/transactionFilters';
import {
  applyToDashboard,
  applyToPages,
} from '../../domain/transactions/transactionLists';
import type {
  ApprovalPage,
  Dashboard,
  TransactionDetail,
  TransactionPage,
  TransactionRecord,
} from '../../types/api.generated';
import type {QueryPatcher, RecordType} from '../cache/recordType';
import type {Cursor} from '../pagination';

/** A lookup returns a `TransactionRecord`, and a write a `TransactionDetail`. */
type Patcher<Data, Argument = unknown> = QueryPatcher<
  TransactionRecord | TransactionDetail,
  Data,
  Argument
>;

const listTransactions: Patcher<
  InfiniteData<TransactionPage, Cursor>,
  TransactionFilters
> = {
  applyRecord: (list, record, {argument, searchedRecords}) => ({
    ...list,
    pages: applyToPages(list.pages, record, argument, searchedRecords),
  }),
  // Staff see a deleted transaction only if an admin deleted it, which `record` does not say.
  needsRefetch: (_list, record, {argument, userId, searchedRecords}) =>
    record.status === 'deleted' &&
    record.created_by === userId &&
    matchesFilters(record, argument, searchedRecords),
};

const listApprovals: Patcher<
  InfiniteData<ApprovalPage, Cursor>,
  {created_by?: string}
> = {
  applyRecord: (list, record, {argument, userId}) => ({
    ...list,
    pages: applyToApprovalPages(list.pages, record, {
      reviewerId: userId,
      creatorId: argument.created_by,
    }),
  }),
  needsRefetch: ({pages}, record) =>
    pages.some(({items}) =>
      items.some(row => changesDuplicateWarning(row, record)),
    ),
};

const getTransaction: Patcher<TransactionDetail> = {
  applyRecord: (detail, record) =>
    'status_events' in record &&
    record.id === detail.id &&
    record.version >= detail.version
      ? record
      : detail,
  needsRefetch: (detail, record) =>
    record.id === detail.id
      ? record.version > detail.version && !('status_events' in record)
      : changesDuplicateWarning(detail, record),
};

const getDashboard: Patcher<Dashboard> = {
  applyRecord: (dashboard, record) => applyToDashboard(dashboard, record),
  needsRefetch: () => true,
};

const listTemplates: Patcher<unknown> = {
  needsRefetch: (_templates, record, {userId}) => record.created_by === userId,
};

export const transactionRecordType: RecordType = {
  buildLookupRequest: ids => ({
    method: 'get',
    url: '/transaction-lookup',
    params: {ids: ids.join(',')},
  }),
  patchers: {
    listTransactions,
    listApprovals,
    getTransaction,
    getDashboard,
    listTemplates,
  },
};
