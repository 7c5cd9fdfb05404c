import {getTransactionValues} from '../transactions/transactionView';
import type {Outbox, OutboxItem, Write} from './outbox';

/** Compares JSON values whose keys are in the same order. */
function isEqualJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the next write that moves the server towards `entry.transaction`; null if none is left. */
export function planNextWrite(entry: OutboxItem): Write | null {
  const {syncedStatus} = entry;
  const targetStatus = entry.transaction.status;
  const values = getTransactionValues(entry.transaction);
  const [attachment] = entry.addedAttachments;
  const [attachmentId] = entry.removedAttachmentIds;

  if (targetStatus === 'deleted') {
    return planDeletion(entry);
  }
  if (syncedStatus === null) {
    // Starting as a draft prevents a review before the attachments have arrived.
    return {
      kind: 'create',
      values,
      status: attachment ? 'draft' : targetStatus,
    };
  }

  const hasNewValues = !isEqualJson(values, entry.syncedValues);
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
export function isWriteObsolete(entry: OutboxItem, write: Write): boolean {
  return !isEqualJson(planNextWrite(entry), write);
}

export function removeEntry(outbox: Outbox, clientId: string): Outbox {
  const others = Object.entries(outbox.entries).filter(
    ([key]) => key !== clientId,
  );
  return {...outbox, entries: Object.fromEntries(others)};
}

/** Adds or replaces `entry`, or removes it if it has nothing left to send. */
export function putEntry(outbox: Outbox, entry: OutboxItem): Outbox {
  const clientId = entry.transaction.client_id;
  if (entry.attempt === null && planNextWrite(entry) === null) {
    return removeEntry(outbox, clientId);
  }
  return {...outbox, entries: {...outbox.entries, [clientId]: entry}};
}
