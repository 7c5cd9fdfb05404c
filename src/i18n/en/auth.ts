export const auth = {
  tagline: 'Sign in to your school’s books',
  email: 'Email',
  emailPlaceholder: 'you@school.example',
  password: 'Password',
  forgotPassword: 'Forgot password?',
  rememberMe: 'Remember me',
  rememberMeHint: 'Stay signed in for 30 days, even offline',
  signIn: 'Sign in',
  usePasskey: 'Use a passkey',
  haveInvitation: 'I have an invitation code',
  endReasons: {
    expired: 'Your session has expired. Sign in again.',
    revoked: 'This phone was signed out of your account. Sign in again.',
    deactivated: '$t(failures.deactivated)',
    deletion_requested:
      'Your deletion request was sent. To cancel it, sign in and choose “Keep my account”.',
  },
  validation: {
    emailRequired: 'Enter an email address.',
    emailInvalid: 'Enter an email like name@school.example.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{minimum}} characters.',
    passwordTooLong: 'Use at most {{maximum}} characters.',
    codeInvalid: 'Enter the 8 digits from the email.',
  },
  reset: {
    title: 'Reset password',
    heading: 'Forgot your password?',
    message: 'Enter your email and we’ll send you a code to choose a new one.',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
  },
  setPassword: {
    code: 'Code',
    codePlaceholder: '8 digits',
    newPassword: 'New password',
    passwordHint: 'At least {{minimum}} characters. A few words work well.',
    submit: 'Set password and sign in',
    passwordSaved: 'Password saved',
    signInManually: 'Sign in with your new password.',
    invitation: {
      title: 'Accept invitation',
      heading: 'Welcome to Ledgerline',
      message:
        'Enter the code from your invitation email and choose a password.',
    },
    reset: {
      title: 'Reset password',
      heading: 'Check your email',
      message:
        'If that address has an account, we’ve sent it a code. It works for 30 minutes.',
    },
  },
  unlock: {
    greeting: 'Welcome back, {{name}}',
    promptTitle: 'Unlock Ledgerline',
    usePassword: 'Use password',
  },
  biometricsUnavailable: {
    title: 'Stay signed in without a lock?',
    message:
      'You lock Ledgerline with your face or fingerprint, but this phone can’t check either now. Without the lock, anyone who can open your phone can open the ledger.',
    confirm: 'Turn off the lock',
    decline: 'Sign in each time',
  },
  unlockWith: {
    face_id: 'Unlock with Face ID',
    touch_id: 'Unlock with Touch ID',
    fingerprint: 'Unlock with fingerprint',
    face: 'Unlock with your face',
    other: 'Unlock with biometrics',
  },
};

export const deletedAccount = {
  title: 'Your account was deleted',
  message:
    'An admin erased your name, email and password. The entries you sent stay in the school’s books.',
  unsent_one: '{{count}} entry is only on this phone',
  unsent_other: '{{count}} entries are only on this phone',
  unsentDetail_one: 'Share it with your school so that it can be recorded.',
  unsentDetail_other:
    'Share them with your school so that they can be recorded.',
  share: 'Share with the school',
  shareHeading: 'Entries by {{name}} that Ledgerline didn’t finish sending:',
  shareReceipts_one: 'Share receipt',
  shareReceipts_other: 'Share {{count}} receipts',
  close: 'Done',
  remove: 'Remove from this phone',
  removeTitle_one: 'Remove the unsent entry?',
  removeTitle_other: 'Remove {{count}} unsent entries?',
  removeMessage:
    'Anything you haven’t shared, including receipts, is lost. This can’t be undone.',
  removeConfirm: 'Remove',
};

export const legal = {
  privacy: 'Privacy policy',
  terms: 'Terms',
  noMailApp: 'This phone has no mail app set up.',
  offline:
    'This page comes from your school’s server. It loads when you’re back online.',
};
