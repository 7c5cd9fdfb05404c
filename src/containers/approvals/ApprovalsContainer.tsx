import {useCallback, useState} from 'react';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {toAttachmentView} from '../../domain/attachments/attachments';
import {useClosingReminder} from '../../hooks/closing/useClosingReminder';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {TabRouteProps} from '../../navigation/routes';
import {ApprovalsScreen} from '../../screens/approvals/ApprovalsScreen';
import type {
  Attachment,
  PendingTransaction,
  ReviewDecision,
} from '../../types/api.generated';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {AttachmentPreviewContainer} from '../attachments/AttachmentPreviewContainer';
import {BulkReviewContainer, type BulkReview} from './BulkReviewContainer';
import {ReviewSheetContainer} from './ReviewSheetContainer';
import {useSelection} from '../../hooks/approvals/useSelection';

interface Review {
  transaction: PendingTransaction;
  decision: ReviewDecision;
}

function renderThumbnail(attachment: Attachment) {
  return (
    <AttachmentPreviewContainer
      attachment={toAttachmentView(attachment)}
      size="thumbnail"
    />
  );
}

export function ApprovalsContainer({navigation}: TabRouteProps<'Approvals'>) {
  const rowContext = useRowContext();
  const closedThroughDate =
    useOfflineQuery('settings').data?.closed_through_date ?? null;
  const closingReminder = useClosingReminder();
  const openTransaction = useOpenTransaction();
  const {
    selection,
    selectAllFailure,
    actions: selectionActions,
    ...queueProps
  } = useSelection();
  const [review, setReview] = useState<Review | null>(null);
  const [bulkReview, setBulkReview] = useState<BulkReview | null>(null);

  const startReview = useCallback(
    (transaction: PendingTransaction, decision: ReviewDecision) =>
      setReview({transaction, decision}),
    [],
  );

  const openAttachments = useCallback(
    (attachments: Attachment[]) =>
      navigation.navigate('AttachmentViewer', {
        attachments: attachments.map(toAttachmentView),
        initialIndex: 0,
      }),
    [navigation],
  );

  return (
    <>
      <ApprovalsScreen
        {...queueProps}
        rowContext={rowContext}
        closedThroughDate={closedThroughDate}
        closingReminder={closingReminder}
        selection={selection}
        onOpenTransaction={openTransaction}
        renderThumbnail={renderThumbnail}
        onOpenAttachments={openAttachments}
        onReview={startReview}
        onStartSelection={selectionActions.startSelection}
        onEndSelection={selectionActions.endSelection}
        onToggleSelected={selectionActions.toggleSelected}
        onSelectCreator={selectionActions.setCreatorId}
        onSelectAll={() => void selectionActions.selectAll()}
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
      <FailureSheet failure={selectAllFailure} />
    </>
  );
}
