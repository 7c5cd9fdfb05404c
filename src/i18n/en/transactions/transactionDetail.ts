export const review = {
  noteLabel: 'Note (optional)',
  approve: {
    title: 'Approve this entry?',
    consequence: 'Approved entries count in the totals and can’t be edited.',
    notePlaceholder: 'Add a note for the history',
    confirm: 'Approve',
    done: 'Entry approved',
    conflict: 'Your approval wasn’t saved',
  },
  reject: {
    title: 'Reject this entry?',
    consequence: 'Rejected entries can be corrected and submitted again.',
    notePlaceholder: 'Say what needs to change',
    confirm: 'Reject',
    done: 'Entry rejected',
    conflict: 'Your rejection wasn’t saved',
  },
  closedPeriod: {
    title: 'The books are closed for {{date}}',
    message:
      'Approving this entry would change closed totals. Reopen the books from that day on, or send the entry back for a new date.',
    reopen: 'Reopen from {{date}}',
    reopened: 'The books are open from {{date}}',
    reject: 'Reject for a new date',
    note: 'The books are closed for this date. Please change the date and submit again.',
  },
};
