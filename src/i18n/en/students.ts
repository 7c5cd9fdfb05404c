export const students = {
  title: 'Students',
  settingsHint: 'See who has paid and who hasn’t',
  tileTitle: 'Fees to collect',
  tileCaption_one: '{{owingCount}} of {{count}} student',
  tileCaption_other: '{{owingCount}} of {{count}} students',
  tileAllPaid: 'Everyone has paid',
  toCollect: 'To collect',
  paidCount: '{{paidCount}} of {{studentCount}} have paid',
  studentCount_one: '{{count}} student',
  studentCount_other: '{{count}} students',
  search: 'Search students',
  filter: 'Show',
  allStudents: 'Everyone',
  archived: 'Archived',
  sections: {owing: 'Owing', paid: 'Paid', other: 'Other students'},
  statuses: {
    owing: 'Owes {{amount}}',
    waiting: 'Paid, waiting for approval',
    paid: 'Paid up',
    ahead: '{{amount}} ahead',
  },
  reference: 'ID {{code}}',
  collect: 'Collect',
  collectFrom: 'Collect from {{name}}',
  moreActions: 'More actions',
  add: 'Add student',
  export: 'Export students',
  exportHint: 'A workbook with what each one owes',
  exporting: 'Preparing the workbook…',
  offline: 'Connect once to load the students. After that they work offline.',
  emptyTitle: 'No students yet',
  emptyMessage: {
    admin:
      'Add each student with their fee, and Ledgerline shows who has paid and who hasn’t.',
    staff: 'Your students appear here once an admin adds their lessons.',
  },
  noMatchTitle: 'No students found',
  noMatchMessage: 'Try another name, subject or teacher.',
  currencyWarning: {
    title: 'Every student’s lessons end this month',
    detail_zero: 'Add them again with fees in the new currency.',
    detail_one:
      '{{count}} student still owes {{amount}}, which will no longer be shown. Add the lessons again with fees in the new currency.',
    detail_other:
      '{{count}} students still owe {{amount}}, which will no longer be shown. Add the lessons again with fees in the new currency.',
  },
  feeCategory: 'Student fee',
  feeCategoryHint: 'Its entries can say which students paid',
};

export const student = {
  title: 'Student',
  figureCaptions: {
    owing: 'to collect',
    waiting: 'Paid, waiting for approval',
    paid: 'Paid up',
    ahead: 'paid ahead',
  },
  pending: '{{amount}} is waiting for approval',
  hiddenBalance: 'Only their teachers and admins see what they owe.',
  notFoundTitle: 'This student is gone',
  notFoundMessage: 'They were archived or removed.',
  note: 'Note',
  ownEntries: 'Your entries',
  noOwnEntries: 'You haven’t added an entry for this student yet.',
  unsentEntries: 'Not sent yet',
  collectAmount: 'Collect {{amount}}',
  edit: 'Edit name or note',
  refund: 'Refund',
  refundDescription: 'Refund to {{name}}',
  archive: {
    action: 'Archive',
    title: 'Archive {{name}}?',
    message:
      'Their lessons end with this month, and future ones are removed. Anything they owe stays under Owing.',
    done: '{{name}} archived',
  },
  restore: {
    action: 'Restore',
    title: 'Restore {{name}}?',
    message:
      'They can be chosen for entries again. Add or extend their lessons to restart their fees.',
    done: '{{name}} restored',
  },
};

export const studentForm = {
  newTitle: 'New student',
  editTitle: 'Edit student',
  name: 'Name',
  nameRequired: 'Enter the student’s name.',
  namesake: 'The school already has a student with this name.',
  note: 'Note (optional)',
  noteHint: 'Only admins see it.',
  saveAndAdd: 'Save and add another',
  added: '{{name}} added',
  saved: 'Student saved',
};

export const enrollments = {
  title: 'Lessons',
  add: 'Add',
  empty: 'No lessons, so no fees are due.',
  withTeacher: '{{subject}} with {{teacher}}',
  noFee: 'No fee',
  fees: {
    monthly: '{{amount}} a month',
    yearly: '{{amount}} a year',
    other: '{{amount}} every {{intervalMonths}} months',
  },
  intervals: {
    monthly: 'Monthly',
    yearly: 'Yearly',
    other: 'Every {{intervalMonths}} months',
  },
  since: 'since {{first}}',
  from: 'from {{first}}',
  during: 'in {{first}}',
  range: 'from {{first}} to {{last}}',
  showEnded: 'Show past lessons',
  newTitle: 'New lessons',
  editTitle: 'Edit lessons',
  edit: 'Edit or end',
  editHint: 'Fix a mistake, or set the last month',
  subject: 'Subject (optional)',
  subjectPlaceholder: 'Piano',
  teacher: 'Teacher',
  noTeacher: 'No teacher',
  feeLabel: 'Fee',
  feeRequired: 'Enter the fee, or 0 if the lessons are free.',
  feeCorrectionHint:
    'This applies to past months too. For a new price, use Change the fee.',
  intervalLabel: 'Due',
  firstMonth: 'First month',
  lastMonth: 'Last month',
  noLastMonth: 'No end',
  lastMonthTooEarly: 'The last month can’t be before the first.',
  saved: 'Lessons saved',
  remove: 'Remove',
  removeHint: 'For lessons that were added by mistake',
  removeTitle: 'Remove {{title}}?',
  removeMessage:
    'All their fees leave the statement, past ones too. Payments stay. To stop lessons, set a last month instead.',
  removed: 'Lessons removed',
};

export const adjustments = {
  title: 'Charge or discount',
  kind: 'Kind',
  kinds: {charge: 'Charge', discount: 'Discount'},
  kindHints: {
    charge: 'Adds to what they owe',
    discount: 'Lowers what they owe',
  },
  amountRequired: 'Enter the amount.',
  reason: 'Reason',
  reasonPlaceholders: {charge: 'Exam fee', discount: 'Missed lesson'},
  reasonRequired: 'Say what this is for.',
  footnote: 'No money moves, so income and reports don’t change.',
  saved: '{{kind}} saved',
  remove: 'Remove',
  removeTitle: 'Remove “{{reason}}”?',
  removeMessage: 'It leaves the statement and the student’s balance.',
  removed: '{{kind}} removed',
};

export const statement = {
  title: 'Statement',
  empty: 'Fees and payments will appear here.',
  offline: 'The statement appears once you’re back online.',
  showEarlier: 'Show earlier',
  fee: '{{month}} fee',
  paidBy: {
    Cash: 'Paid in cash',
    Card: 'Paid by card',
    'Bank transfer': 'Paid by bank transfer',
    'Mobile payment': 'Paid by mobile',
    other: 'Paid by {{method}}',
  },
  refundDiscount: 'Discount for refund',
};

export const feeChange = {
  action: 'Change the fee',
  actionHint: 'From a month that you choose',
  title: 'Change a fee',
  menuHint: 'For everyone who pays it',
  currentFee: 'Current fee',
  newFee: 'New fee',
  newFeeRequired: 'Enter the new fee.',
  firstMonth: 'From',
  firstMonthHint: 'Earlier months keep the current fee.',
  submit: 'Change fee',
  done_one: 'Fee changed for {{count}} student',
  done_other: 'Fee changed for {{count}} students',
};

export const feeFreeMonths = {
  title: 'Months without fees',
  menuHint: 'Such as the summer break',
  introductionTitle: 'When is the school closed?',
  introduction:
    'No monthly fee is due in the months that you choose. Fees for longer periods stay as they are.',
  pastWarning:
    'Changing this month or an earlier one changes what students owe now.',
  saved: 'Months without fees saved',
};

export const monthPicker = {
  previousYear: 'Previous year',
  nextYear: 'Next year',
};

export const shares = {
  choose: 'Choose a student',
  add: 'Add a student',
  share: 'Share of {{name}}',
  remove: 'Remove {{name}}',
  unknownStudent: 'Former student',
  moreMatches: 'Search to find {{count}} more.',
  incomplete: 'Enter each student’s share.',
  mismatch: 'The shares add up to {{sum}}, not {{amount}}.',
  discountExcess: 'Discount the extra {{amount}}',
  discountExcessHint:
    'The refund is more than they have paid ahead. Without a discount, they would owe the rest.',
  discounted: 'With a discount of {{amount}}',
};

export const unsubmittedEntry = {
  title: 'You already have an entry for {{name}}',
  messages: {
    draft: 'Your draft of {{amount}} isn’t submitted yet.',
    rejected: 'Your entry of {{amount}} was rejected.',
    sync_failed: 'Your entry of {{amount}} couldn’t be sent.',
  },
  helperText: 'If it’s the same payment, finish that one.',
  open: 'Open that entry',
  startNew: 'Start a new entry',
};

export const sharedTexts = {
  share: 'Share',
  remind: 'Remind',
  reminderTitle: 'Send a reminder',
  reminder:
    'Hello! This is a friendly reminder from {{school}} that {{amount}} is due for {{name}}. Thank you!',
  shareReceipt: 'Share receipt',
  receipt: {
    title: 'Receipt',
    numberedTitle: 'Receipt #{{number}}',
    date: 'Date: {{date}}',
    students: 'For: {{names}}',
    amount: 'Amount: {{amount}}',
    method: 'Paid by: {{method}}',
    receiver: 'Received by: {{name}}',
    unsent: 'Not yet sent to the school.',
    pending: 'Not yet approved by the school.',
  },
};
