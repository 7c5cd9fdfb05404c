import type {DelayCause} from '../../domain/outbox/syncNotice';
import type {HistoryAction} from '../../domain/transactionDetail/history';

export const sendDelays: Record<DelayCause, string> = {
  connection: 'It will be sent when you’re connected.',
  server: 'The school’s server isn’t answering. Ledgerline will keep trying.',
  server_storage:
    'The school’s server can’t store receipts, and may be full. Tell an admin. Ledgerline will keep trying.',
  device: 'This phone couldn’t send it. Check its free space.',
};

const verbs: Record<HistoryAction, string> = {
  created: 'changed',
  edited: 'changed',
  reopened: 'reopened',
  submitted: 'submitted',
  resubmitted: 'resubmitted',
  withdrawn: 'withdrew',
  recorded: 'saved',
  corrected: 'corrected',
  approved: 'approved',
  rejected: 'rejected',
  deleted: 'deleted',
};

export const droppedChange = {
  titles: {
    edit: 'Your change wasn’t saved',
    submission: 'Your submission didn’t go through',
    deletion: 'Your deletion didn’t go through',
  },
  verbs,
  causeOtherUser: '{{name}} {{verb}} this entry first.',
  causeOtherDevice: 'You {{verb}} this entry on another phone first.',
  causeNotFound: 'The school no longer has this entry.',
  changes: 'changes',
  photo_one: 'photo',
  photo_other: '{{count}} photos',
  receipt_one: 'receipt',
  receipt_other: '{{count}} receipts',
  kept_one: 'Your {{subject}} is still on this phone.',
  kept_other: 'Your {{subject}} are still on this phone.',
  keptBoth: 'Your {{values}} and your {{files}} are still on this phone.',
  reapply: 'Use my changes',
  saveFiles: 'Save {{files}}',
  discard: 'Discard',
  acknowledge: 'Got it',
  discardTitle: 'Discard your unsaved change?',
  discardMessage_zero: 'What you entered will be removed from this phone.',
  discardMessage_one:
    'What you entered and its receipt will be removed from Ledgerline. The school has no copy.',
  discardMessage_other:
    'What you entered and its {{count}} receipts will be removed from Ledgerline. The school has no copy.',
  toast_one: '{{count}} change wasn’t saved',
  toast_other: '{{count}} changes weren’t saved',
  toastDetail: 'Nothing is lost. See the Dashboard.',
};
