import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DroppedChangeNotice} from '../../components/outbox/DroppedChangeNotice';
import {FailureSheet} from '../../components/sheets/AlertSheet';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {toAttachmentView} from '../../domain/attachments/attachments';
import {
  canReapplyChanges,
  hasFormInput,
} from '../../domain/outbox/droppedChanges';
import type {DroppedChange} from '../../domain/outbox/outbox';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {useDroppedChanges} from '../../hooks/outbox/useDroppedChanges';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useSubmission} from '../../hooks/useSubmission';
import type {AppNavigation} from '../../navigation/routes';
import {shareDroppedFiles} from '../../store/outbox/shareDroppedFiles';
import {discardDroppedChange} from '../../store/outbox/transactionWrites';
import {AttachmentGridContainer} from '../attachments/AttachmentGridContainer';

interface DroppedChangesContainerProps {
  clientId: string;
  /** The current record; undefined if it cannot be loaded. */
  transaction: TransactionDetailView | undefined;
}

/** Renders a notice for each dropped change to the transaction `clientId`. */
export function DroppedChangesContainer({
  clientId,
  transaction,
}: DroppedChangesContainerProps) {
  return useDroppedChanges(clientId).map(change => (
    <DroppedChangeContainer
      key={change.id}
      change={change}
      transaction={transaction}
    />
  ));
}

function DroppedChangeContainer({
  change,
  transaction,
}: {
  change: DroppedChange;
  transaction: TransactionDetailView | undefined;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const rowContext = useRowContext();
  const {submitRequest, failure} = useSubmission();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openForm(original: TransactionDetailView) {
    navigation.navigate('TransactionForm', {
      kind: 'reapplied',
      original,
      change,
    });
  }

  function discardChange() {
    setIsConfirmingDiscard(false);
    submitRequest(() => dispatch(discardDroppedChange(change)));
  }

  return (
    <>
      <DroppedChangeNotice
        change={change}
        rowContext={rowContext}
        attachmentGrid={
          <AttachmentGridContainer
            attachments={change.addedAttachments.map(toAttachmentView)}
            size="small"
          />
        }
        onReapply={
          transaction && canReapplyChanges(transaction)
            ? () => openForm(transaction)
            : undefined
        }
        onSaveFiles={() =>
          submitRequest(() => dispatch(shareDroppedFiles(change)))
        }
        onDiscard={
          hasFormInput(change)
            ? () => setIsConfirmingDiscard(true)
            : discardChange
        }
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          icon="trash-can-outline"
          title={t('droppedChange.discardTitle')}
          message={t('droppedChange.discardMessage', {
            count: change.addedAttachments.length,
          })}
          confirmLabel={t('droppedChange.discard')}
          isDestructive
          onConfirm={discardChange}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
      <FailureSheet failure={failure} />
    </>
  );
}
