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
  requested: 'You asked to delete your account',
  requestedDetail: 'There’s still time to cancel.',
  cancel: 'Cancel deletion request',
  cancelTitle: 'Keep your account?',
  cancelMessage:
    'Your deletion request is withdrawn, and your account stays as it is.',
  cancelConfirm: 'Keep my account',
  cancelDismiss: 'Not now',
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
  message: 'You stay signed in here. Your other devices are signed out.',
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
  added: 'Passkey added',
  addedDetail: 'Next time, tap “Use a passkey” to sign in.',
  addFailed: 'The passkey wasn’t added',
  addFailedDetail:
    'This phone may already have one for your account, or may need a screen lock.',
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
  explanation: 'Lost a phone? Sign it out here, then change your password.',
  offline: 'Your devices load when you’re back online.',
  unnamed: 'Unknown device',
  signedInAt: 'Signed in {{time}}',
  lastActiveAt: 'Active {{time}}',
  revokeLabel: 'Sign out {{name}}',
  revokeTitle: 'Sign out {{name}}?',
  revokeMessage:
    'It loses access to your account right away. Any unsent entries stay on that device.',
  revoked: '{{name}} is signed out',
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
