import type {CategoryColor, CategoryIcon} from '../../types/api.generated';

export const school = {
  row: 'Name and currency',
  rowHint: 'Time zone, financial year',
  title: 'School',
  offline: 'You can change the school’s details when you’re back online.',
  name: 'School name',
  namePlaceholder: 'As it appears on your invoices',
  nameHint: 'Shown in invitations and on the legal pages.',
  nameRequired: 'Enter the school’s name.',
  currency: 'Currency',
  currencyHint: 'New entries are recorded in this currency.',
  currencyChangeTitle: 'Existing entries keep their currency',
  currencyChangeDetail:
    'Nothing in {{previous}} is converted. New entries use {{next}}, and reports keep the two apart.',
  timeZone: 'Time zone',
  timeZoneHint: 'Decides when the school’s day and month end.',
  fiscalYear: 'Financial year starts in',
  fiscalYearHint: 'This year’s report covers {{from}} – {{to}}.',
  calendarYear: 'The calendar year',
  saved: 'School settings saved',
};

export const schoolSetup = {
  greeting: 'Welcome, {{name}}',
  title: 'Set up your school',
  message: 'Three details and your books are ready. You can change them later.',
  submit: 'Open the books',
};

export const picker = {
  deviceValue: 'This phone',
  offline: 'The list loads when you’re back online.',
  noMatchTitle: 'No matches',
  currency: {
    search: 'Search by name or code',
    noMatch:
      'Try a code like EUR. Currencies with three decimal places aren’t offered.',
  },
  timeZone: {
    search: 'Search by country or city',
    noMatch: 'Try your country or its largest city, in English.',
  },
};

export const archive = {
  inUse: 'In use',
  editLabel: 'Edit {{name}}',
  section: 'Archived',
  hint: 'Hides it from new entries',
  title: 'Archive {{name}}?',
  message:
    'It’s no longer offered for new entries. Existing entries and reports keep it, and you can restore it at any time.',
  confirm: 'Archive',
  archived: '{{name}} archived',
  restore: 'Restore',
  restoreLabel: 'Restore {{name}}',
  restored: '{{name}} restored',
};

export const ordering = {
  link: 'Reorder',
  hint: 'Everyone sees this order when they add an entry.',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  save: 'Save order',
  saved: 'Order saved',
};

const icons: Record<CategoryIcon, string> = {
  music_note: 'Music note',
  person_add: 'New student',
  guitar: 'Guitar',
  ticket: 'Ticket',
  cash: 'Banknotes',
  building: 'Building',
  payroll: 'Payroll',
  megaphone: 'Megaphone',
  bolt: 'Lightning',
  piano: 'Piano',
  wrench: 'Wrench',
  book: 'Music book',
  dots: 'Dots',
  violin: 'Violin',
  microphone: 'Microphone',
  gift: 'Gift',
  certificate: 'Certificate',
  car: 'Car',
  food: 'Food',
  laptop: 'Laptop',
  shield: 'Shield',
  broom: 'Broom',
  bank: 'Bank',
  phone: 'Phone',
};

const colors: Record<CategoryColor, string> = {
  green: 'Green',
  blue: 'Blue',
  teal: 'Teal',
  amber: 'Amber',
  violet: 'Violet',
  pink: 'Pink',
  sky: 'Sky',
  orange: 'Orange',
  indigo: 'Indigo',
  gray: 'Grey',
};

export const categories = {
  title: 'Categories',
  offline: 'You can manage categories when you’re back online.',
  type: 'Type',
  add: 'Add category',
  newTitle: {income: 'New income category', expense: 'New expense category'},
  editTitle: 'Edit category',
  name: 'Name',
  namePlaceholder: {
    income: 'For example, Exam Fees',
    expense: 'For example, Insurance',
  },
  nameRequired: 'Enter a name for the category.',
  renameHint: 'A new name also shows on existing entries.',
  color: 'Colour',
  icon: 'Icon',
  archive: 'Archive category',
  saved: 'Category saved',
  orderTitle: 'Reorder categories',
  icons,
  colors,
};

export const paymentMethods = {
  title: 'Payment methods',
  offline: 'You can manage payment methods when you’re back online.',
  add: 'Add payment method',
  newTitle: 'New payment method',
  editTitle: 'Edit payment method',
  heading: 'Another way to pay',
  message: 'Everyone at the school can choose it when they add an entry.',
  name: 'Name',
  namePlaceholder: 'For example, Direct debit',
  nameRequired: 'Enter a name for the payment method.',
  renameHint: 'A new name also shows on existing entries.',
  archive: 'Archive payment method',
  saved: 'Payment method saved',
  orderTitle: 'Reorder payment methods',
};
