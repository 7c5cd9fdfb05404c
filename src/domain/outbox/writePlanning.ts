import isEqual from 'fast-deep-equal';
import {getTransactionValues} from '../transactions/transactionValues';
import type {Outbox, OutboxItem, Write} from './outbox';

/** Returns the next write that synchronises `item.transaction`; null if it is synchronised. */
export function planNextWrite(item: OutboxItem): Write | null {
  const {syncedStatus} = item;
  const targetStatus = item.transaction.status;
  const values = getTransactionValues(item.transaction);
  const [attachment] = item.addedAttachments;
  const [attachmentId] = item.removedAttachmentIds;

  if (targetStatus === 'deleted') {
    return planDeletion(item);
  }
  if (syncedStatus === null) {
    // Starting as a draft prevents a review before the attachments have arrived.
    return {
      kind: 'create',
      values,
      status: attachment ? 'draft' : targetStatus,
    };
  }

  const hasNewValues = !isEqual(values, item.syncedValues);
  if (
    !hasNewValues &&
    !attachment &&
    !attachmentId &&
    syncedStatus === targetStatus
  ) {
    return null;
  }
  if (syncedStatus === 'pending') {
    return {kind: 'withdraw'};
  }
  if (hasNewValues || syncedStatus !== 'draft') {
    return {kind: 'update', values, expectedStatus: syncedStatus};
  }
  // Removals precede uploads, to stay within the attachment limit.
  if (attachmentId) {
    return {kind: 'remove_attachment', attachmentId};
  }
  if (attachment) {
    return {kind: 'upload_attachment', attachment};
  }
  return {kind: 'submit', status: targetStatus};
}

function planDeletion({
  syncedStatus,
  deletionReason,
}: OutboxItem): Write | null {
  if (syncedStatus === null || syncedStatus === 'deleted') {
    return null;
  }
  if (syncedStatus === 'pending') {
    return {kind: 'withdraw'};
  }
  return {kind: 'delete', expectedStatus: syncedStatus, reason: deletionReason};
}

/** Whether a later change by the user has made `write` unnecessary. */
export function isWriteObsolete(item: OutboxItem, write: Write): boolean {
  return !isEqual(planNextWrite(item), write);
}

export function removeItem(outbox: Outbox, clientId: string): Outbox {
  const others = Object.entries(outbox.entries).filter(
    ([key]) => key !== clientId,
  );
  return {...outbox, entries: Object.fromEntries(others)};
}

/** Adds or replaces `item`, or removes it if it has nothing left to send. */
export function putItem(outbox: Outbox, item: OutboxItem): Outbox {
  const clientId = item.transaction.client_id;
  if (item.attempt === null && planNextWrite(item) === null) {
    return removeItem(outbox, clientId);
  }
  return {...outbox, entries: {...outbox.entries, [clientId]: item}};
}
