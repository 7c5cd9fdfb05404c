import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ReviewSheet} from '../../components/approvals/ReviewSheet';
import {
  showErrorToast,
  showSuccessToast,
} from '../../components/feedback/toast';
import {toApiFailure, type FailureCode} from '../../domain/failure';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {LocalTransaction} from '../../domain/transactions/transactionView';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useSubmission} from '../../hooks/useSubmission';
import type {ReviewDecision} from '../../types/api.generated';
import {useReviewTransactionMutation} from '../../store/approvals/approvalsApi';
import {ReopenPeriodSheetContainer} from './ReopenPeriodSheetContainer';
import {SheetSummaryContainer} from './SheetSummaryContainer';

/** Repeating the request cannot resolve these failures. */
const CONFLICT_CODES: FailureCode[] = [
  'status_conflict',
  'version_conflict',
  'not_found',
];

interface ReviewSheetContainerProps {
  transaction: LocalTransaction & {id: string};
  decision: ReviewDecision;
  /** Called after a review, a conflict or a dismissal. */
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
  const {submitRequest, isSubmitting, failure} = useSubmission();
  const decision = isRedating ? 'reject' : props.decision;

  async function sendReview(note: string | undefined) {
    const {id, version} = transaction;
    try {
      await reviewTransaction({
        id,
        decision,
        note,
        expected_version: version,
      }).unwrap();
      showSuccessToast(t(`review.${decision}.done`));
      onClose();
    } catch (error) {
      const {code} = toApiFailure(error);
      if (CONFLICT_CODES.includes(code)) {
        showErrorToast(t(`review.${decision}.conflict`), t(`failures.${code}`));
        onClose();
      } else if (code === 'period_closed') {
        // The books were closed meanwhile. The new settings select the sheet that reopens them.
        await settings.refetch();
      } else {
        throw error;
      }
    }
  }

  const closedThroughDate = settings.data?.closed_through_date ?? null;
  if (
    decision === 'approve' &&
    isInClosedPeriod(transaction.date, closedThroughDate)
  ) {
    return (
      <ReopenPeriodSheetContainer
        date={transaction.date}
        onRejectInstead={() => setIsRedating(true)}
        onClose={onClose}
      />
    );
  }
  return (
    <ReviewSheet
      decision={decision}
      title={t(`review.${decision}.title`)}
      initialNote={isRedating ? t('review.closedPeriod.note') : undefined}
      failure={failure}
      isSubmitting={isSubmitting}
      onConfirm={note => submitRequest(() => sendReview(note))}
      onDismiss={onClose}>
      <SheetSummaryContainer transaction={transaction} />
    </ReviewSheet>
  );
}
