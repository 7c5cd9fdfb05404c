import type {Role, TransactionStatus, User} from '../../types/api.generated';
import {createLocalFailure, ApiError} from '../failure';
import type {CompletedForm} from '../transactionForm/transactionForm';
import {getTransactionValues} from '../transactions/transactionValues';
import type {LocalTransaction} from '../transactions/transactionView';
import {removeDroppedChange} from './droppedChanges';
import {mayBeCreated, mayBeLocked} from './outbox';
import type {Attempt, Outbox, OutboxItem} from './outbox';
import {putItem, removeItem} from './writePlanning';

const NO_CHANGES = {
  addedAttachments: [],
  removedAttachmentIds: [],
  deletionReason: null,
  attempt: null,
  error: null,
} satisfies Partial<OutboxItem>;

export function getSubmittedStatus(role: Role): TransactionStatus {
  return role === 'admin' ? 'approved' : 'pending';
}

function createNewItem(
  form: CompletedForm,
  user: User,
  now: string,
): OutboxItem {
  return {
    ...NO_CHANGES,
    syncedStatus: null,
    syncedValues: null,
    transaction: {
      ...getTransactionValues(form.values),
      id: null,
      number: null,
      client_id: form.formId,
      status: 'draft',
      version: 0,
      created_by: user.id,
      created_by_name: user.display_name,
      reviewed_by: null,
      reviewed_at: null,
      review_note: null,
      submitted_at: null,
      created_at: now,
      updated_at: now,
      attachment_count: 0,
    },
  };
}

/** Returns the item for `original`. A new item expects the status and values that the user saw. */
function getOrCreateItem(
  outbox: Outbox,
  original: LocalTransaction,
): OutboxItem {
  const item = outbox.entries[original.client_id];
  if (item) {
    return item;
  }
  const id = original.id ?? outbox.createdTransactionIds[original.client_id];
  if (id === undefined) {
    throw new ApiError(createLocalFailure('not_found'));
  }
  const values = getTransactionValues(original);
  return {
    ...NO_CHANGES,
    syncedStatus: original.status,
    syncedValues: values,
    // `original` is usually a view, whose display fields must not be stored.
    transaction: {
      ...values,
      id,
      number: original.number,
      client_id: original.client_id,
      status: original.status,
      version: original.version,
      created_by: original.created_by,
      created_by_name: original.created_by_name,
      reviewed_by: original.reviewed_by,
      reviewed_at: original.reviewed_at,
      review_note: original.review_note,
      submitted_at: original.submitted_at,
      created_at: original.created_at,
      updated_at: original.updated_at,
      attachment_count: original.attachment_count,
    },
  };
}

/** Splits the form's removals into files that were never uploaded and the server's attachments. */
function mergeAttachmentChanges(
  outbox: Outbox,
  item: OutboxItem,
  form: CompletedForm,
) {
  const keptAttachments = item.addedAttachments.filter(
    ({id}) => !form.removedAttachmentIds.includes(id),
  );
  const removedServerIds = form.removedAttachmentIds
    .filter(id => !item.addedAttachments.some(added => added.id === id))
    .map(id => outbox.uploadedAttachments[id]?.id ?? id);
  return {
    addedAttachments: [...keptAttachments, ...form.addedAttachments],
    removedAttachmentIds: [...item.removedAttachmentIds, ...removedServerIds],
  };
}

/** Throws `status_conflict` if the transaction or its currency became immutable while `form` was open. */
export function saveForm(
  outbox: Outbox,
  form: CompletedForm,
  user: User,
  now: string,
): Outbox {
  if (form.formId === outbox.lastSavedFormId) {
    return outbox;
  }
  const item = form.original
    ? getOrCreateItem(outbox, form.original)
    : createNewItem(form, user, now);
  const changesCurrency = form.values.currency !== item.transaction.currency;
  if (mayBeLocked(item) || (changesCurrency && mayBeCreated(item))) {
    throw new ApiError(createLocalFailure('status_conflict'));
  }
  const addedCount =
    form.addedAttachments.length - form.removedAttachmentIds.length;
  return putItem(
    {...removeDroppedChange(outbox, form.formId), lastSavedFormId: form.formId},
    {
      ...item,
      ...mergeAttachmentChanges(outbox, item, form),
      error: null,
      transaction: {
        ...item.transaction,
        ...getTransactionValues(form.values),
        status: form.isDraft ? 'draft' : getSubmittedStatus(user.role),
        attachment_count: item.transaction.attachment_count + addedCount,
      },
    },
  );
}

/** Submits, withdraws or deletes `original`. */
export function changeStatus(
  outbox: Outbox,
  original: LocalTransaction,
  status: TransactionStatus,
  deletionReason: string | null = null,
): Outbox {
  const item = getOrCreateItem(outbox, original);
  return putItem(outbox, {
    ...item,
    transaction: {...item.transaction, status},
    deletionReason,
    error: null,
  });
}

export function clearSyncError(outbox: Outbox, clientId: string): Outbox {
  const item = outbox.entries[clientId];
  return item ? putItem(outbox, {...item, error: null}) : outbox;
}

/** Targets the acknowledged state, so that a later write reverses the item's attempt. */
function revertItem(item: OutboxItem, {write}: Attempt): OutboxItem {
  const {transaction, syncedStatus, syncedValues} = item;
  // A removal cannot be reversed, because the server deletes the file.
  const removedAttachmentIds =
    write.kind === 'remove_attachment' ? [write.attachmentId] : [];
  const restoredCount =
    item.removedAttachmentIds.length - removedAttachmentIds.length;
  return {
    ...item,
    addedAttachments: [],
    removedAttachmentIds,
    transaction: {
      ...transaction,
      ...syncedValues,
      status: syncedStatus === 'pending' ? 'pending' : 'draft',
      attachment_count:
        transaction.attachment_count -
        item.addedAttachments.length +
        restoredCount,
    },
  };
}

/** Returns a created transaction to the server's record. Throws `already_sent` if it is too late. */
export function discardUnsentChanges(outbox: Outbox, clientId: string): Outbox {
  const item = outbox.entries[clientId];
  if (item && (item.error || !item.attempt)) {
    return removeItem(outbox, clientId);
  }
  if (!item?.attempt || mayBeLocked(item)) {
    throw new ApiError(createLocalFailure('already_sent'));
  }
  return putItem(outbox, revertItem(item, item.attempt));
}
