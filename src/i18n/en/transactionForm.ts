export const transactionForm = {
  newTitle: 'New entry',
  editTitle: 'Edit entry',
  type: 'Type',
  amount: 'Amount',
  currencyChange: {
    title: 'The school’s currency is now {{currency}}',
    formerCurrency:
      'You entered this amount in {{currency}}, and it isn’t converted. Check it before you save.',
    unknownCurrency: 'Check the amount before you save.',
    confirm: 'This amount is in {{currency}}',
  },
  category: 'Category',
  categoryRequired: 'Choose a category.',
  paymentMethod: 'Payment method',
  paymentMethodRequired: 'Choose a payment method.',
  archivedName: '{{name}} (archived)',
  date: 'Date',
  closedPeriod: {
    title: 'Books closed through {{date}}',
    staff:
      'You can still submit this entry. An admin may ask for a later date.',
    admin:
      'Choose a later date, or save a draft and reopen the books in Settings.',
  },
  description: 'Description',
  descriptionPlaceholder: 'Description (optional)',
  descriptionLimit: 'That’s the limit of {{maximum}} characters.',
  saveDraft: 'Save draft',
  submit: 'Submit',
  offline:
    'Connect once to load the school’s categories. After that you can add entries offline.',
  restored: 'Here’s the entry you were working on',
};

export const amountInput = {
  changeSign: 'Switch plus and minus for {{label}}',
  readAs: 'Read as {{amount}}',
  errors: {
    not_a_number: 'Enter a number, like {{example}}.',
    not_positive: 'The amount must be more than zero.',
    other_currency: 'Enter the amount in {{currency}}, not “{{symbol}}”.',
    ambiguous_separator: 'Use at most 2 decimal places, like {{example}}.',
    too_many_decimals: 'Use at most 2 decimal places.',
    too_many_decimals_integer: '{{currency}} has no decimal places.',
    too_small: 'The amount must be at least {{minimum}}.',
    too_large: 'The amount can be at most {{maximum}}.',
  },
};

export const templates = {
  title: 'Frequent entries',
  showTemplates: 'Show frequent entries',
  emptyTitle: 'No frequent entries yet',
  emptyMessage: 'Entries you add often appear here, ready to add again.',
  offline: 'Your frequent entries appear once you’re back online.',
  blankEntry: 'New entry',
};
