export const transactionList = {
  search: 'Search entries',
  emptyTitle: 'No entries yet',
  emptyMessage: 'Every fee and expense will be listed here, day by day.',
  addFirst: 'Add the first entry',
  noMatchesTitle: 'No matches',
  noMatchesMessage:
    'Search for a word, a category, an amount or an entry number, like #12.',
  clearFilters: 'Clear filters',
  offline: 'Entries load when you’re back online. You can still add them.',
  offlineMatches: 'Only entries on this phone',
  offlineMatchesDetail:
    'Other matches and the totals load when you’re back online.',
  noOfflineMatches: 'No matches on this phone',
  totals: {
    approved: '{{count}} approved',
    pending_one: '{{count}} waiting ({{amounts}}) isn’t counted',
    pending_other: '{{count}} waiting ({{amounts}}) aren’t counted',
    otherCurrency: 'Entries in {{currency}} are totalled apart',
    failed: 'Couldn’t load the totals',
  },
};

export const filters = {
  all: 'All filters',
  names: {
    dates: 'Date',
    category: 'Category',
    type: 'Type',
    status: 'Status',
    payment_method: 'Payment method',
    created_by: 'Person',
    currency: 'Currency',
  },
  any: {
    dates: 'Any date',
    category: 'All categories',
    type: 'Income and expense',
    status: 'Any status',
    payment_method: 'All payment methods',
    created_by: 'Everyone',
  },
  active: '{{name}}: {{value}}',
  remove: 'Remove filter: {{value}}',
  archived: 'Archived',
  deactivated: 'Deactivated',
};

export const dateRanges = {
  presets: {
    today: 'Today',
    thisWeek: 'This week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
    thisFiscalYear: 'This financial year',
    lastFiscalYear: 'Last financial year',
  },
  custom: 'Custom range',
  customHint: 'Choose the first and last day',
  range: '{{from}} – {{to}}',
  since: 'From {{date}}',
  through: 'Through {{date}}',
  from: 'From',
  to: 'To',
  apply: 'Apply',
};
