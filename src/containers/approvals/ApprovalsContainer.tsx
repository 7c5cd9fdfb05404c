import {useCallback, useState, useTransition} from 'react';
import {showFailureToast} from '../../components/feedback/toast';
import {MAX_SELECTION_SIZE} from '../../domain/approvals/selection';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useErrorReporter} from '../../hooks/useErrorReporter';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {ApprovalsScreen} from '../../screens/approvals/ApprovalsScreen';
import type {
  PendingTransaction,
  ReviewDecision,
} from '../../types/api.generated';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {BulkReviewContainer, type BulkReview} from './BulkReviewContainer';
import {ReviewSheetContainer} from './ReviewSheetContainer';
import {useApprovalQueue} from '../../hooks/approvals/useApprovalQueue';
import {useSelection} from '../../hooks/approvals/useSelection';

interface Review {
  transaction: PendingTransaction;
  decision: ReviewDecision;
}

export function ApprovalsContainer() {
  const rowContext = useRowContext();
  const reportError = useErrorReporter('selectAll');
  const closedThroughDate =
    useOfflineQuery('settings').data?.closed_through_date ?? null;
  const openTransaction = useOpenTransaction();
  const {selection, creatorId, ...selectionActions} = useSelection();
  const {loadOldest, ...queueProps} = useApprovalQueue(creatorId);
  const [isSelectingAll, startSelectingAll] = useTransition();
  const [review, setReview] = useState<Review | null>(null);
  const [bulkReview, setBulkReview] = useState<BulkReview | null>(null);

  const startReview = useCallback(
    (transaction: PendingTransaction, decision: ReviewDecision) =>
      setReview({transaction, decision}),
    [],
  );

  function selectAll() {
    // The loaded rows are selected at once, at the versions on screen.
    selectionActions.addTransactions(queueProps.query.data ?? []);
    startSelectingAll(() =>
      loadOldest(MAX_SELECTION_SIZE).then(
        selectionActions.addTransactions,
        (error: unknown) => showFailureToast(reportError(error)),
      ),
    );
  }

  return (
    <>
      <ApprovalsScreen
        {...queueProps}
        rowContext={rowContext}
        closedThroughDate={closedThroughDate}
        selection={selection}
        creatorId={creatorId}
        isSelectingAll={isSelectingAll}
        onOpenTransaction={openTransaction}
        onReview={startReview}
        onStartSelection={selectionActions.startSelection}
        onEndSelection={selectionActions.endSelection}
        onToggleSelected={selectionActions.toggleSelected}
        onSelectCreator={selectionActions.setCreatorId}
        onSelectAll={selectAll}
        onReviewSelection={decision =>
          setBulkReview(selection && {selection, decision})
        }
      />
      {review && (
        <ReviewSheetContainer {...review} onClose={() => setReview(null)} />
      )}
      {bulkReview && (
        <BulkReviewContainer
          {...bulkReview}
          closedThroughDate={closedThroughDate}
          onReviewed={selectionActions.endSelection}
          onClose={() => setBulkReview(null)}
        />
      )}
    </>
  );
}
