import type {FieldChange, StatusEvent} from '../../types/api.generated';

export type HistoryAction =
  | 'created'
  | 'submitted'
  | 'resubmitted'
  | 'withdrawn'
  | 'edited'
  /** A rejected transaction was saved as a draft without a change. */
  | 'reopened'
  /** An admin saved their own transaction, which needs no review. */
  | 'recorded'
  /** An admin created the transaction as the replacement of another. */
  | 'corrected'
  | 'approved'
  | 'rejected'
  | 'deleted';

export interface HistoryItem extends Omit<StatusEvent, 'edits'> {
  action: HistoryAction;
  changes: FieldChange[];
}

export function isAttachmentChange({field}: FieldChange): boolean {
  return field === 'attachment';
}

function getHistoryAction(
  {from_status, to_status, note}: StatusEvent,
  earlierEvents: StatusEvent[],
): HistoryAction {
  switch (to_status) {
    case 'draft':
      if (from_status === null) {
        return 'created';
      }
      return from_status === 'pending' ? 'withdrawn' : 'reopened';
    case 'pending':
      return earlierEvents.some(event => event.to_status === 'pending')
        ? 'resubmitted'
        : 'submitted';
    case 'approved':
      if (from_status === 'pending') {
        return 'approved';
      }
      // Outside a review, only a correction's reason is a note on an approval.
      return note === null ? 'recorded' : 'corrected';
    default:
      return to_status;
  }
}

/** One save sends its values and then each attachment, so an attachment joins the preceding edit. */
function listEditItems({edits = [], ...event}: StatusEvent): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const edit of edits) {
    const previous = items.at(-1);
    if (
      previous?.actor_id === edit.actor_id &&
      edit.changes.every(isAttachmentChange)
    ) {
      previous.changes = [...previous.changes, ...edit.changes];
      previous.at = edit.at;
    } else {
      const id = `${event.id}/${items.length}`;
      items.push({...event, ...edit, id, action: 'edited', note: null});
    }
  }
  return items;
}

/** Lists the status changes and edits in `events`, which are oldest first. Returns the newest first. */
export function buildHistory(events: StatusEvent[]): HistoryItem[] {
  const items = events.flatMap((event, index): HistoryItem[] => {
    const action = getHistoryAction(event, events.slice(0, index));
    if (action === 'corrected') {
      return [{...event, action, changes: event.edits?.[0]?.changes ?? []}];
    }
    return [{...event, action, changes: []}, ...listEditItems(event)];
  });
  // A later edit or submission implies the return to draft.
  return items
    .reverse()
    .filter(({action}, index) => action !== 'reopened' || index === 0);
}
