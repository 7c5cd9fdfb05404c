export const transactionDetail = {
  title: 'Entry',
  moreActions: 'More actions',
  offline: 'This entry isn’t on your phone yet. Connect to open it.',
  notFoundTitle: 'This entry is gone',
  notFoundMessage: 'It was deleted, or you no longer have access to it.',
  goBack: 'Go back',
  closedPeriodBadge: 'Closed period',
  addedBy: 'Added by',
  number: 'Entry number',
  noNumber: 'Not sent yet',
  incompleteOffline: 'Receipts and history appear once you’re back online.',
  incompleteFailed: 'Couldn’t load the receipts and history',
  reviewOffline: 'Go online to approve or reject.',
  notices: {
    rejected: 'This entry was rejected',
    rejectedBy: '{{name}} rejected this entry',
    noNote: 'No note was left.',
    syncFailed: 'This entry couldn’t be sent',
    queued: 'Saved on this phone',
    queuedDetail: 'It will be sent when you’re connected.',
    queuedDeletion: 'It will be deleted when you’re connected.',
    duplicate: 'Possible duplicate',
    duplicateDetail: '#{{number}} · {{name}} · {{status}}',
    closedPeriod:
      'An admin has to reopen them, or the entry needs a later date.',
  },
  history: {
    title: 'History',
    created: 'Started by {{name}}',
    submitted: 'Submitted by {{name}}',
    resubmitted: 'Submitted again by {{name}}',
    withdrawn: 'Withdrawn by {{name}}',
    edited: 'Edited by {{name}}',
    recorded: 'Recorded by {{name}}, an admin',
    approved: 'Approved by {{name}}',
    rejected: 'Rejected by {{name}}',
    deleted: 'Deleted by {{name}}',
  },
  actions: {
    approve: 'Approve',
    reject: 'Reject',
    submit: 'Submit',
    save: 'Save',
    edit: 'Edit',
    fix: 'Edit entry',
    retry: 'Send again',
    withdraw: 'Withdraw',
    add_again: 'Add again',
    delete: 'Delete',
    discard: 'Discard',
    discard_changes: 'Discard changes',
  },
  confirmations: {
    save: {
      title: 'Save this entry?',
      message: 'It will count in the totals and can’t be edited afterwards.',
      done: 'Entry saved',
    },
    withdraw: {
      title: 'Withdraw this entry?',
      message:
        'It stops waiting for approval and becomes a draft that you can edit and submit again.',
      done: 'Entry withdrawn',
    },
    delete: {
      title: 'Delete this entry?',
      message: 'It will be removed from your entries. This can’t be undone.',
      done: 'Entry deleted',
    },
    discard: {
      title: 'Discard this entry?',
      message:
        'It won’t be sent to the school, and its receipts will be removed from this phone.',
      done: 'Entry discarded',
    },
    discard_changes: {
      title: 'Discard unsent changes?',
      message:
        'The entry goes back to the last version that reached the school.',
      done: 'Changes discarded',
    },
  },
  adminDeletion: {
    message:
      'It won’t count anywhere, and can’t be restored. Admins can still find it under Deleted.',
    reasonLabel: 'Reason (optional)',
    reasonPlaceholder: 'Kept in the entry’s history',
  },
};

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
    title: 'This period is closed',
    message:
      'Approving this entry would change closed totals. Reopen the books from that day on, or send the entry back for a new date.',
    reopen: 'Reopen from {{date}}',
    reopened: 'The books are open from {{date}}',
    reject: 'Reject for a new date',
    note: 'The books are closed for this date. Please change the date and submit again.',
  },
};
