import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {
  arrangeDetailActions,
  type DetailAction,
} from '../../domain/transactionDetail/detailActions';
import type {ApiFailure} from '../../domain/failure';
import {createPrefilledSource} from '../../domain/transactionForm/formSource';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {useDelayCause} from '../../hooks/outbox/useDelayCause';
import {useDroppedChanges} from '../../hooks/outbox/useDroppedChanges';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useClosingReminder} from '../../hooks/closing/useClosingReminder';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppNavigation} from '../../navigation/routes';
import {TransactionDetailScreen} from '../../screens/transactionDetail/TransactionDetailScreen';
import {
  retryTransaction,
  submitTransaction,
} from '../../store/outbox/transactionWrites';
import type {
  ReviewDecision,
  TransactionStatus,
} from '../../types/api.generated';
import {ReviewSheetContainer} from '../approvals/ReviewSheetContainer';
import {AttachmentGridContainer} from '../attachments/AttachmentGridContainer';
import {DroppedChangesContainer} from '../outbox/DroppedChangesContainer';
import {RepeatSheetContainer} from '../recurring/RepeatSheetContainer';
import {AllocationListContainer} from '../students/AllocationListContainer';
import {ShareReceiptContainer} from '../students/ShareReceiptContainer';
import {
  ConfirmActionContainer,
  type ConfirmedAction,
} from './ConfirmActionContainer';
import {usePermittedActions} from '../../hooks/transactionDetail/usePermittedActions';

interface TransactionDetailContainerProps {
  transaction: TransactionDetailView;
  savedStatus: TransactionStatus | undefined;
  failure: ApiFailure | null;
  onRefresh: () => Promise<void>;
}

export function TransactionDetailContainer({
  transaction,
  savedStatus,
  ...screenProps
}: TransactionDetailContainerProps) {
  const navigation = useNavigation<AppNavigation>();
  const user = useCurrentUser();
  const rowContext = useRowContext();
  const {data: settings} = useOfflineQuery('settings');
  const closingReminder = useClosingReminder();
  const isOnline = useIsOnline();
  const delayCause = useDelayCause(transaction.client_id);
  const droppedChanges = useDroppedChanges(transaction.client_id);
  const dispatch = useAppDispatch();
  const {submitRequest, failure} = useSubmission();
  const [reviewDecision, setReviewDecision] = useState<ReviewDecision | null>(
    null,
  );
  const [actionToConfirm, setActionToConfirm] =
    useState<ConfirmedAction | null>(null);
  const [isRepeatOpen, setIsRepeatOpen] = useState(false);
  const storedTransaction =
    transaction.id === null ? null : {...transaction, id: transaction.id};
  const closedThroughDate = settings?.closed_through_date ?? null;
  const permittedActions = usePermittedActions(transaction, closedThroughDate);
  const isJustSaved =
    transaction.status === savedStatus && droppedChanges.length === 0;

  function startAction(action: DetailAction) {
    switch (action) {
      case 'edit':
      case 'fix':
        navigation.navigate('TransactionForm', {
          kind: 'edit',
          original: transaction,
        });
        break;
      case 'add_again':
        navigation.navigate(
          'TransactionForm',
          createPrefilledSource(transaction, settings?.currency),
        );
        break;
      case 'repeat':
        setIsRepeatOpen(true);
        break;
      case 'correct':
        if (storedTransaction) {
          navigation.navigate('Correction', {original: storedTransaction});
        }
        break;
      case 'add_another':
        navigation.replace('TransactionForm', {
          kind: 'new',
          prefilledFields: {date: transaction.date},
        });
        break;
      case 'done':
        navigation.goBack();
        break;
      case 'submit':
        submitRequest(() => dispatch(submitTransaction(transaction)));
        break;
      case 'retry':
        submitRequest(() => dispatch(retryTransaction(transaction)));
        break;
      case 'approve':
      case 'reject':
        setReviewDecision(action);
        break;
      default:
        setActionToConfirm(action);
    }
  }

  return (
    <>
      <TransactionDetailScreen
        {...screenProps}
        transaction={transaction}
        actions={arrangeDetailActions(transaction, permittedActions, {
          role: user.role,
          isSending: delayCause === null,
          isJustSaved,
        })}
        rowContext={rowContext}
        closedThroughDate={closedThroughDate}
        isOnline={isOnline}
        delayCause={delayCause}
        closingReminder={closingReminder}
        droppedChanges={
          <DroppedChangesContainer
            clientId={transaction.client_id}
            transaction={transaction}
          />
        }
        allocationList={<AllocationListContainer transaction={transaction} />}
        shareReceiptButton={<ShareReceiptContainer transaction={transaction} />}
        attachmentGrid={
          <AttachmentGridContainer
            attachments={transaction.attachments}
            size="large"
          />
        }
        onAction={startAction}
        onOpenTransaction={({id, client_id}) =>
          navigation.push('TransactionDetail', {id, client_id})
        }
        onBack={() => navigation.goBack()}
      />
      {reviewDecision && storedTransaction && (
        <ReviewSheetContainer
          transaction={storedTransaction}
          decision={reviewDecision}
          onClose={() => setReviewDecision(null)}
        />
      )}
      {isRepeatOpen && storedTransaction && (
        <RepeatSheetContainer
          source={storedTransaction}
          onClose={() => setIsRepeatOpen(false)}
        />
      )}
      {actionToConfirm && (
        <ConfirmActionContainer
          transaction={transaction}
          action={actionToConfirm}
          onClose={() => setActionToConfirm(null)}
        />
      )}
      <FailureSheet failure={failure} />
    </>
  );
}
