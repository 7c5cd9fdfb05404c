export const common = {
  appName: 'Ledgerline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  ok: 'OK',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  loadFailed: 'Couldn’t load this',
  actionFailed: 'That didn’t work',
  needsConnection: 'Needs connection',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  clearSearch: 'Clear search',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  receiptCount_one: '{{count}} receipt',
  receiptCount_other: '{{count}} receipts',
};

export const paging = {
  loadMore: 'Load more',
  offline: 'More entries load when you’re back online.',
  failed: 'Couldn’t load more entries.',
};

export const datePicker = {confirm: 'Use this date'};

export const tabs = {
  Dashboard: 'Dashboard',
  Transactions: 'Transactions',
  Approvals: 'Approvals',
  Reports: 'Reports',
  Settings: 'Settings',
  labelWithCount: '{{label}}, {{count}} waiting',
};

export const types = {income: 'Income', expense: 'Expense'};

export const roles = {staff: 'Staff', admin: 'Admin'};

export const statuses = {
  draft: 'Draft',
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  deleted: 'Deleted',
  queued: 'Queued',
  sync_failed: 'Needs attention',
};

export const sync = {
  offline_zero: 'You’re offline. You can still add entries.',
  offline_one: 'You’re offline. {{count}} entry is saved on this phone.',
  offline_other: 'You’re offline. {{count}} entries are saved on this phone.',
  retrying_one: 'Not sent yet. {{count}} entry is saved on this phone.',
  retrying_other: 'Not sent yet. {{count}} entries are saved on this phone.',
  tryNow: 'Try now',
  failed: 'An entry couldn’t be sent',
  delayedDeletion: 'A deletion is waiting to be sent',
  rejected: 'Your {{amount}} entry needs attention',
  unreadableTitle: 'Some unsent entries couldn’t be opened',
  unreadableDetail:
    'They are still on this phone. Update Ledgerline, or contact support.',
};

export const crash = {
  title: 'Something went wrong',
  message: 'Your saved entries are safe, including any that aren’t sent yet.',
  restart: 'Back to start',
};

export const discard = {
  title: 'Discard your changes?',
  message: 'What you entered here won’t be saved.',
  confirm: 'Discard',
  keepEditing: 'Keep editing',
};
