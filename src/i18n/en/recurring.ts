export const frequencies = {
  weekly: 'Weekly',
  fortnightly: 'Every 2 weeks',
  monthly: 'Monthly',
  quarterly: 'Every 3 months',
  yearly: 'Yearly',
};

export const recurring = {
  title: 'Repeating entries',
  explanation: 'Rent, salaries and other regular entries',
  due_one: '1 repeating entry is due',
  due_other: '{{count}} repeating entries are due',
  next: 'Next {{date}}',
  ended: 'Ended',
  add: 'Add repeating entry',
  footnote: 'Nothing reaches the books until an admin saves it.',
  emptyTitle: 'Nothing repeats yet',
  emptyMessage:
    'Add rent and salaries here, or choose Repeat in an entry’s menu. The Dashboard tells you when they’re due.',
  offline: 'Connect to see and change repeating entries.',
  blockers: {
    category: 'Its category is archived',
    payment_method: 'Its payment method is archived',
    currency: 'It’s in a former currency',
    period_closed: 'The books are closed for this date',
  },
};

export const recurringForm = {
  newTitle: 'New repeating entry',
  editTitle: 'Repeating entry',
  frequency: 'Repeats',
  firstDate: 'First date',
  nextDate: 'Next date',
  endDate: 'Ends',
  noEndDate: 'Never',
  removeEndDate: 'Remove the end date',
  endTooEarly: 'Choose {{date}} or later.',
  blockerDetail: 'Change it here to save the entries that are due.',
  editHint: 'Changes apply to entries that aren’t saved yet.',
  rescheduleHint:
    'The new schedule starts on {{date}}. Anything already due stays due as it is.',
  endedTitle: 'This entry no longer repeats',
  saved: 'Repeating entry saved',
  end: {
    row: 'End repeating entry',
    title: 'End this repeating entry?',
    message:
      'Nothing falls due after today. Saved entries stay in the books, and you can still save or skip what’s already due.',
    confirm: 'End it',
    done: 'Repeating entry ended',
  },
};

export const repeat = {
  title: 'Repeat this entry',
  hint_zero:
    'This entry counts as the first. The Dashboard tells you when the next is due.',
  hint_one: 'This entry counts as the first, so 1 more is due already.',
  hint_other:
    'This entry counts as the first, so {{count}} more are due already.',
  confirm: 'Repeat',
};

export const dueNow = {
  title: 'Due now',
  selectedCount: '{{selectedCount}} of {{rowCount}} selected',
  amount: 'Amount for {{name}}',
  amountRequired: 'Enter an amount.',
  staysDue: 'Stays due',
  skipped: 'Skipped this time',
  datedOn: 'Dated {{date}}',
  skip: 'Skip this time',
  undoSkip: 'Undo',
  edit: 'Edit',
  rowAction: '{{action}}: {{name}}',
  changeDate: 'Change date',
  datePickerTitle: 'Save these entries on',
  save_zero: 'Save',
  save_one: 'Save 1 entry',
  save_other: 'Save {{count}} entries',
  skipOnly_one: 'Skip 1 entry',
  skipOnly_other: 'Skip {{count}} entries',
  saveAndSkip: 'Save {{saveCount}} and skip {{skipCount}}',
  done_zero: 'Skipped this time',
  done_one: '1 entry saved',
  done_other: '{{count}} entries saved',
  remaining_one: '1 more appears once these are done.',
  remaining_other: '{{count}} more appear once these are done.',
  changed: 'This list has changed since you opened it',
  alreadyResolved_one: '1 entry was already done, and is unchanged',
  alreadyResolved_other:
    '{{count}} entries were already done, and are unchanged',
  alreadySaved: '{{admin}} saved {{name}}',
  alreadySkipped: '{{admin}} skipped {{name}}',
  emptyTitle: 'Nothing is due',
  emptyMessage: 'Every repeating entry is saved or skipped up to today.',
  showAll: 'See next dates',
  offline: 'Connect to see what’s due.',
};
