import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectionSummary} from '../../components/approvals/bulk/SelectionSummary';
import {SkippedSheet} from '../../components/approvals/bulk/SkippedSheet';
import {ReviewSheet} from '../../components/approvals/ReviewSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import {
  listSkippedTransactions,
  type Selection,
} from '../../domain/approvals/selection';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useSubmission} from '../../hooks/useSubmission';
import type {BulkReviewResult, ReviewDecision} from '../../types/api.generated';
import {useReviewTransactionsMutation} from '../../store/approvals/approvalsApi';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';

export interface BulkReview {
  selection: Selection;
  decision: ReviewDecision;
}

interface BulkReviewContainerProps extends BulkReview {
  closedThroughDate: string | null;
  onReviewed: () => void;
  onClose: () => void;
}

/** Confirms and sends a bulk review, then lists the transactions that it skipped. */
export function BulkReviewContainer({
  selection,
  decision,
  closedThroughDate,
  onReviewed,
  onClose,
}: BulkReviewContainerProps) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const rowContext = useRowContext();
  const openTransaction = useOpenTransaction();
  const [reviewTransactions] = useReviewTransactionsMutation();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const [partialResult, setPartialResult] = useState<BulkReviewResult | null>(
    null,
  );
  const describeResult = (result: BulkReviewResult) =>
    t(`bulkReview.results.${decision}`, {count: result.reviewed_ids.length});

  async function sendReview(note: string | undefined, submissionId: string) {
    const items = [...selection.values()].map(({id, version}) => ({
      id,
      expected_version: version,
    }));
    const result = await reviewTransactions({
      decision,
      note,
      items,
      submissionId,
    }).unwrap();
    onReviewed();
    if (result.skipped.length > 0) {
      setPartialResult(result);
    } else {
      showSuccessToast(describeResult(result));
      onClose();
    }
  }

  /** The sheet stays open during the request, so that skipped transactions are always reported. */
  function closeUnlessSubmitting() {
    if (!isSubmitting) {
      onClose();
    }
  }

  if (partialResult) {
    // The sheet hides while a skipped transaction is open, and returns afterwards.
    return (
      isFocused && (
        <SkippedSheet
          title={describeResult(partialResult)}
          skipped={listSkippedTransactions(selection, partialResult)}
          rowContext={rowContext}
          onOpenTransaction={openTransaction}
          onDismiss={onClose}
        />
      )
    );
  }
  return (
    <ReviewSheet
      decision={decision}
      title={t(`bulkReview.titles.${decision}`, {count: selection.size})}
      failure={failure}
      isSubmitting={isSubmitting}
      onConfirm={note =>
        submitRequest(submissionId => sendReview(note, submissionId))
      }
      onDismiss={closeUnlessSubmitting}>
      <SelectionSummary
        selection={selection}
        decision={decision}
        paymentMethodsById={rowContext.paymentMethodsById}
        closedThroughDate={closedThroughDate}
      />
    </ReviewSheet>
  );
}
