import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {createLocalFailure, toApiFailure} from '../../domain/failure';
import {buildDetailView} from '../../domain/outbox/outboxViews';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {
  selectCachedDetail,
  selectCachedRow,
  selectOutboxItem,
  selectTransactionId,
} from '../../store/transactions/transactionSelectors';
import {useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';
import type {QueryState} from '../useQueryState';

const NOT_FOUND = createLocalFailure('not_found');

/** Has data at once if the transaction is in the outbox or in any cached list. */
export function useTransactionDetail(
  reference: TransactionReference,
): QueryState<TransactionDetailView> {
  const id = useAppSelector(state => selectTransactionId(state, reference));
  const query = transactionsApi.useGetTransactionQuery(id ?? skipToken);
  const entry = useAppSelector(state => selectOutboxItem(state, reference));
  const detail =
    useAppSelector(state => selectCachedDetail(state, id)) ?? query.currentData;
  const row = useAppSelector(state => selectCachedRow(state, id));
  const upload = useAppSelector(state => (entry ? state.outbox.upload : null));

  const wasDiscarded = id === null && !entry;
  const error = wasDiscarded ? NOT_FOUND : query.error;
  const isNotFound = !entry && toApiFailure(error).code === 'not_found';
  const view = useMemo(
    () =>
      isNotFound ? undefined : buildDetailView({entry, detail, row, upload}),
    [isNotFound, entry, detail, row, upload],
  );
  return useQueryState({...query, error}, view);
}
