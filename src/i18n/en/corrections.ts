export const corrections = {
  title: 'Correct #{{number}}',
  explanation: 'Change what’s wrong',
  explanationDetail: 'It stays {{name}}’s, with any receipts.',
  closedPeriod: 'Choose a later date, or reopen the books in Settings.',
  continue: 'Continue',
  confirmTitle: 'Save this correction?',
  consequence:
    '#{{number}} moves to Deleted, and an approved entry with a new number replaces it.',
  reasonLabel: 'Reason',
  reasonPlaceholder: 'Kept in the history of both entries',
  reasonRequired: 'Say why you’re correcting this entry.',
  done: 'Entry corrected',
  replaces: 'Corrects #{{number}}',
  replacedBy: '{{name}} replaced this entry with #{{number}}',
};
