export const settings = {
  sections: {
    school: 'School',
    security: 'Security',
    display: 'Display',
    legal: 'Legal & Support',
  },
  version: 'Ledgerline {{version}}',
  tooLong: 'Use at most {{maximum}} characters.',
  biometrics: {
    promptTitle: 'Confirm it’s you',
    denied: 'That didn’t confirm it’s you, so nothing changed.',
  },
};

export const appearance = {
  title: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  systemHint: 'Follows your phone’s setting',
};

export const signOut = {
  action: 'Sign out',
  title: 'Sign out?',
  message: 'You’ll need a connection to sign in again.',
  unsent_one: '{{count}} entry hasn’t been sent',
  unsent_other: '{{count}} entries haven’t been sent',
  unsentDetail_one: 'It stays on this phone until you sign in here again.',
  unsentDetail_other: 'They stay on this phone until you sign in here again.',
};

export const accountDeletion = {
  request: 'Request account deletion',
  requestTitle: 'Request account deletion?',
  requestMessage:
    'You’ll be signed out everywhere. An admin then erases your name, email and password. Your entries stay in the school’s books, without your name.',
  requestConfirm: 'Request deletion',
  sending_one: 'Sending {{count}} entry first',
  sending_other: 'Sending {{count}} entries first',
  unsentDetail_one:
    'Once an admin deletes your account, it can’t be sent. You can then only share it from this phone.',
  unsentDetail_other:
    'Once an admin deletes your account, they can’t be sent. You can then only share them from this phone.',
  onlyAdmin: 'You’re the only admin',
  onlyAdminDetail:
    'Your request can’t be completed until you make someone else an admin.',
  requested: 'You asked to delete your account',
  requestedDetail: 'There’s still time to cancel.',
  cancel: 'Cancel deletion request',
  cancelTitle: 'Keep your account?',
  cancelMessage:
    'You asked to delete your account. Unless you keep it, an admin can erase it at any time.',
  cancelConfirm: 'Keep my account',
  cancelDismiss: 'Continue with deletion',
  cancelled: 'Deletion request cancelled',
};

export const profile = {
  title: 'Profile',
  name: 'Name',
  nameHint: 'Shown on your entries and in their history.',
  nameRequired: 'Enter your name.',
  role: 'Role',
  memberSince: 'Member since',
  saved: 'Profile saved',
};

export const changePassword = {
  title: 'Change password',
  heading: 'Choose a new password',
  message:
    'You stay signed in here. Your other devices are signed out, and their passkeys stop working.',
  currentPassword: 'Current password',
  submit: 'Save password',
  changed: 'Password changed',
};

export const passkeys = {
  title: 'Passkeys',
  emptyTitle: 'No passkeys yet',
  explanation:
    'A passkey signs you in with your face, fingerprint or screen lock, with no password to type.',
  unsupported: 'This phone can’t create passkeys.',
  offline: 'Your passkeys load when you’re back online.',
  add: 'Add a passkey',
  addHeading: 'Confirm it’s you',
  addMessage:
    'Enter your password to add a passkey on this phone. We’ll email you once it’s added.',
  addSubmit: 'Continue',
  added: 'Passkey added',
  addedDetail: 'Next time, tap “Use a passkey” to sign in.',
  addedAt: 'Added {{time}}',
  lastUsedAt: 'Last used {{time}}',
  removeLabel: 'Remove the passkey for {{name}}',
  removeTitle: 'Remove this passkey?',
  removeMessage:
    'The passkey for {{name}} will no longer sign you in. Your password still works.',
  removeConfirm: 'Remove passkey',
  removed: 'Passkey removed',
};

export const devices = {
  title: 'Signed-in devices',
  current: 'This phone',
  others: 'Other devices',
  noOthers: 'You aren’t signed in anywhere else.',
  explanation:
    'Lost a phone? Sign it out here, which also removes its passkeys. If it isn’t listed, change your password, which does the same.',
  offline: 'Your devices load when you’re back online.',
  unnamed: 'Unknown device',
  signedInAt: 'Signed in {{time}}',
  lastActiveAt: 'Active {{time}}',
  revokeLabel: 'Sign out {{name}}',
  revokeTitle: 'Sign out {{name}}?',
  revokeMessage:
    'It loses access to your account right away, and passkeys added or used on it stop working. Any unsent entries stay on that device.',
  revoked: '{{name}} is signed out',
  revokeOthers: 'Sign out all others',
  revokeOthersTitle: 'Sign out all other devices?',
  revokeOthersMessage:
    'They lose access to your account right away, and passkeys added or used on them stop working. You stay signed in here.',
  revokedOthers: 'Your other devices are signed out',
};

export const support = {
  title: 'Contact support',
  heading: 'How can we help?',
  replyAddress: 'Replies go to {{email}}.',
  subject: 'Subject',
  subjectPlaceholder: 'What is it about?',
  subjectRequired: 'Enter a subject.',
  message: 'Message',
  messagePlaceholder: 'What happened, and what did you expect?',
  messageRequired: 'Write your message.',
  send: 'Send message',
  sent: 'Message sent',
};
