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
  const item = useAppSelector(state => selectOutboxItem(state, reference));
  const detail =
    useAppSelector(state => selectCachedDetail(state, id)) ?? query.currentData;
  const row = useAppSelector(state => selectCachedRow(state, id));
  const upload = useAppSelector(state => (item ? state.outbox.upload : null));

  const wasDiscarded = id === null && !item;
  const error = wasDiscarded ? NOT_FOUND : query.error;
  const isNotFound = !item && toApiFailure(error).code === 'not_found';
  const view = useMemo(
    () =>
      isNotFound ? undefined : buildDetailView({item, detail, row, upload}),
    [isNotFound, item, detail, row, upload],
  );
  return useQueryState({...query, error}, view);
}
