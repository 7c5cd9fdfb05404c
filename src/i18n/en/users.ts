export const users = {
  title: 'Users',
  offline: 'You can manage users when you’re back online.',
  active: 'Active',
  deactivated: 'Deactivated',
  ownName: '{{name}} (you)',
  badges: {
    staff: '$t(roles.staff)',
    admin: '$t(roles.admin)',
    invited: 'Invited',
    invitation_expired: 'Expired',
    invitation_failed: 'Not delivered',
    inactive: 'Inactive',
  },
  detailTitle: 'User',
  missingTitle: 'This account was deleted',
  missingMessage: 'Its entries stay in the books under “Former user”.',
};

export const roleChange = {
  descriptions: {
    staff: 'Adds entries for approval and sees only their own',
    admin: 'Reviews entries, sees everything and manages the school',
  },
  admin: {
    title: 'Make {{name}} an admin?',
    message:
      'They’ll see every entry and report, review entries, and manage users and settings.',
    confirm: 'Make admin',
    done: '{{name}} is now an admin',
    done_self: 'You’re now an admin',
  },
  staff: {
    title: 'Change {{name}} to staff?',
    title_self: 'Change yourself to staff?',
    message:
      'They’ll see only their own entries, and new ones will wait for approval.',
    message_self:
      'You’ll see only your own entries. Only another admin can change you back.',
    confirm: 'Change to staff',
    done: '{{name}} is now staff',
    done_self: 'You’re now staff',
  },
};

export const userAccess = {
  title: 'Access',
  deactivate: 'Deactivate',
  deactivateHint: 'Blocks sign-in, keeps their entries',
  deactivateTitle: 'Deactivate {{name}}?',
  deactivateTitle_self: 'Deactivate yourself?',
  deactivateMessage:
    'They’re signed out right away and can’t sign in until an admin reactivates them. Their passkeys are removed, and their entries stay in the books.',
  deactivateMessage_self:
    'You’re signed out right away and can’t sign in until another admin reactivates you.',
  deactivated: '{{name}} is deactivated',
  reactivate: 'Reactivate',
  reactivateHint: 'Lets them sign in again',
  reactivateTitle: 'Reactivate {{name}}?',
  reactivateMessage: {
    staff: 'They get their access back, as staff.',
    admin: 'They get their access back, as an admin who sees every entry.',
  },
  reactivated: '{{name}} is active again',
  eraseHint: 'Erases their details, keeps their entries',
};

export const invitation = {
  open: 'Invite someone',
  heading: 'Add a colleague',
  message:
    'They get an email with a code for choosing their password. It works for 7 days.',
  namePlaceholder: 'First and last name',
  nameRequired: 'Enter their name.',
  emailPlaceholder: 'name@school.example',
  send: 'Send invitation',
  sent: 'Invitation on its way',
  title: 'Invitation',
  resend: 'Resend invitation',
  resendHint: 'Emails a new code',
  resendTitle: 'Resend the invitation?',
  resendMessage:
    '{{email}} gets a new code, and the earlier one stops working.',
  resendConfirm: 'Send new code',
  correct: 'Correct invitation',
  correctHint: 'Changes the name or email',
  correctHeading: 'Check their details',
  correctMessage:
    'A new email address gets a new code, and the earlier one stops working.',
  corrected: 'Invitation updated',
  withdraw: 'Withdraw invitation',
  withdrawHint: 'Removes them from the list',
  withdrawTitle: 'Withdraw the invitation?',
  withdrawMessage:
    'The code for {{email}} stops working, and their details are erased. You can invite them again later.',
  withdrawn: 'Invitation withdrawn',
  states: {
    queued: {
      title: 'Sending the email',
      detail: 'It goes out as soon as the school’s mail server accepts it.',
    },
    sent: {
      title: 'Sent, not accepted yet',
      detail: 'They tap “I have an invitation code” on the sign-in screen.',
    },
    failed: {
      title: 'The email couldn’t be delivered',
      detail: 'The mail server refused this address. Check its spelling.',
    },
    expired: {
      title: 'The code no longer works',
      detail: 'Resend the invitation so that they can join.',
    },
  },
};

export const deletionRequests = {
  title: 'Deletion requests',
  count_one: '{{count}} account deletion request',
  count_other: '{{count}} account deletion requests',
  shortCount_one: '{{count}} deletion request',
  shortCount_other: '{{count}} deletion requests',
  userNotice: 'Asked to delete this account',
  emptyTitle: 'No open requests',
  emptyMessage: 'When someone asks to delete their account, it appears here.',
  explanation:
    'Deleting an account erases the person’s details. Their entries stay in the books under “Former user”.',
  requestedAt: 'Requested {{time}}',
  completedSection: 'Completed',
  complete: 'Delete account',
  completeLabel: 'Delete account of {{name}}',
  completeTitle: 'Delete {{name}}’s account?',
  completeMessage:
    'Their name, email, password and passkeys are erased. Their entries stay in the books under “Former user”. This can’t be undone.',
  completed: 'Account deleted',
};
