import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ReviewSheet} from '../../components/approvals/ReviewSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import {getReviewConflict} from '../../domain/approvals/reviewConflict';
import {ApiError, toApiFailure} from '../../domain/failure';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {LocalTransaction} from '../../domain/transactions/transactionView';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useSubmission} from '../../hooks/useSubmission';
import type {ReviewDecision} from '../../types/api.generated';
import {useReviewTransactionMutation} from '../../store/approvals/approvalsApi';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {ReopenPeriodSheetContainer} from './ReopenPeriodSheetContainer';
import {SheetSummaryContainer} from './SheetSummaryContainer';

interface ReviewSheetContainerProps {
  transaction: LocalTransaction & {id: string};
  decision: ReviewDecision;
  /** Called after a review or a dismissal. */
  onClose: () => void;
}

/** Reviews one transaction and reports the result. */
export function ReviewSheetContainer(props: ReviewSheetContainerProps) {
  const {onClose} = props;
  const {t} = useTranslation();
  // A live update must not replace the version that the admin decided on.
  const [transaction] = useState(props.transaction);
  const [isRedating, setIsRedating] = useState(false);
  const settings = useOfflineQuery('settings');
  const [reviewTransaction] = useReviewTransactionMutation();
  const [fetchTransaction] = transactionsApi.useLazyGetTransactionQuery();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const decision = isRedating ? 'reject' : props.decision;

  async function sendReview(note: string | undefined, submissionId: string) {
    const {id, version} = transaction;
    try {
      await reviewTransaction({
        id,
        decision,
        note,
        expected_version: version,
        submissionId,
      }).unwrap();
      showSuccessToast(t(`review.${decision}.done`));
      onClose();
    } catch (error) {
      const {code, status} = toApiFailure(error);
      if (code === 'status_conflict' || code === 'version_conflict') {
        const conflict = getReviewConflict(await fetchTransaction(id).unwrap());
        throw new ApiError({code, status, conflict});
      }
      if (code !== 'period_closed') {
        throw error;
      }
      // The books were closed meanwhile. The new settings select the sheet that reopens them.
      await settings.refetch();
    }
  }

  function renderReopenSheet(requestDismissal: () => void) {
    return (
      <ReopenPeriodSheetContainer
        date={transaction.date}
        onRejectInstead={() => setIsRedating(true)}
        onClose={requestDismissal}
      />
    );
  }

  const closedThroughDate = settings.data?.closed_through_date ?? null;
  const isPeriodClosed =
    decision === 'approve' &&
    isInClosedPeriod(transaction.date, closedThroughDate);
  return (
    <ReviewSheet
      decision={decision}
      title={t(`review.${decision}.title`)}
      initialNote={isRedating ? t('review.closedPeriod.note') : undefined}
      renderReplacement={isPeriodClosed ? renderReopenSheet : undefined}
      failure={failure}
      isSubmitting={isSubmitting}
      onConfirm={note =>
        submitRequest(submissionId => sendReview(note, submissionId))
      }
      onDismiss={onClose}>
      <SheetSummaryContainer transaction={transaction} />
    </ReviewSheet>
  );
}
