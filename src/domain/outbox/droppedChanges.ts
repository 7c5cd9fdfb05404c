import type {FieldChange, TransactionDetail} from '../../types/api.generated';
import {buildHistory} from '../transactionDetail/history';
import {listValueChanges} from '../transactions/transactionValues';
import type {TransactionValues} from '../transactions/transactionValues';
import type {TransactionView} from '../transactions/transactionView';
import type {DroppedChange, Outbox, OutboxItem} from './outbox';
import {removeItem} from './writePlanning';

/** Whether another device has already made every change in `item`. */
function isAlreadyApplied(item: OutboxItem, current: TransactionDetail) {
  const {transaction, addedAttachments, removedAttachmentIds} = item;
  return (
    transaction.status === current.status &&
    listValueChanges(current, transaction).length === 0 &&
    addedAttachments.length === 0 &&
    !current.attachments.some(({id}) => removedAttachmentIds.includes(id))
  );
}

/** Moves a conflicting item to `droppedChanges`. `current` is the server's record; null after a 404. */
export function dropItem(
  outbox: Outbox,
  clientId: string,
  current: TransactionDetail | null,
  changeId: string,
): Outbox {
  const item = outbox.entries[clientId];
  if (!item?.syncedValues) {
    return outbox;
  }
  if (current && isAlreadyApplied(item, current)) {
    return removeItem(outbox, clientId);
  }
  const [latest] = buildHistory(current?.status_events ?? []);
  const change: DroppedChange = {
    id: changeId,
    transaction: item.transaction,
    originalValues: item.syncedValues,
    addedAttachments: item.addedAttachments,
    removedAttachmentIds: item.removedAttachmentIds,
    cause: latest
      ? {
          action: latest.action,
          actorId: latest.actor_id,
          actorName: latest.actor_name,
        }
      : null,
  };
  return {
    ...removeItem(outbox, clientId),
    droppedChanges: [...outbox.droppedChanges, change],
  };
}

export function listDroppedChanges(
  outbox: Outbox,
  clientId: string,
): DroppedChange[] {
  return outbox.droppedChanges.filter(
    ({transaction}) => transaction.client_id === clientId,
  );
}

export function removeDroppedChange(outbox: Outbox, changeId: string): Outbox {
  return {
    ...outbox,
    droppedChanges: outbox.droppedChanges.filter(({id}) => id !== changeId),
  };
}

export function listFieldChanges(change: DroppedChange): FieldChange[] {
  return listValueChanges(change.originalValues, change.transaction);
}

/** Overwrites only the values that the user changed, so that another device's changes remain. */
export function reapplyValues(
  current: TransactionValues,
  change: DroppedChange,
): TransactionValues {
  const entries = listFieldChanges(change).map(
    ({field, to}) => [field, to] as const,
  );
  return {...current, ...Object.fromEntries(entries)};
}

/** Whether `change` came from a form, as opposed to changing only the status. */
export function hasFormInput(change: DroppedChange): boolean {
  return (
    listFieldChanges(change).length > 0 ||
    change.addedAttachments.length > 0 ||
    change.removedAttachmentIds.length > 0
  );
}

export function getDroppedChangeKind(change: DroppedChange) {
  const {status} = change.transaction;
  if (status === 'deleted') {
    return 'deletion';
  }
  return status === 'draft' || hasFormInput(change) ? 'edit' : 'submission';
}

/** Whether a form can still change `transaction`. Saving a pending one withdraws it first. */
export function canReapplyChanges({
  status,
  may_be_locked,
}: TransactionView): boolean {
  return status !== 'approved' && status !== 'deleted' && !may_be_locked;
}
