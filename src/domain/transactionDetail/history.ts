import type {StatusEvent} from '../../types/api.generated';

export type HistoryAction =
  | 'created'
  | 'submitted'
  | 'resubmitted'
  | 'withdrawn'
  | 'edited'
  /** An admin saved their own transaction, which needs no review. */
  | 'recorded'
  | 'approved'
  | 'rejected'
  | 'deleted';

export interface HistoryItem extends StatusEvent {
  action: HistoryAction;
}

function getHistoryAction(
  {from_status, to_status}: StatusEvent,
  earlierEvents: StatusEvent[],
): HistoryAction {
  switch (to_status) {
    case 'draft':
      if (from_status === null) {
        return 'created';
      }
      return from_status === 'pending' ? 'withdrawn' : 'edited';
    case 'pending':
      return earlierEvents.some(event => event.to_status === 'pending')
        ? 'resubmitted'
        : 'submitted';
    case 'approved':
      return from_status === 'pending' ? 'approved' : 'recorded';
    default:
      return to_status;
  }
}

/** Derives the action of each of `events`, which are oldest first, and returns the newest first. */
export function buildHistory(events: StatusEvent[]): HistoryItem[] {
  return events
    .map((event, index) => ({
      ...event,
      action: getHistoryAction(event, events.slice(0, index)),
    }))
    .reverse();
}
