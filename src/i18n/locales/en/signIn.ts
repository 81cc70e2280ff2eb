export const signIn = {
  headline: {
    mi: 'Know what\n<accent>every mile</accent>\ncosts you',
    km: 'Know what\n<accent>every kilometer</accent>\ncosts you',
  },
  introduction: 'Log each service, see what is due, and keep the receipts.',
  expired: {
    title: 'Sign in again',
    message: 'This phone was signed out. Everything you logged is still on it.',
  },
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'Enter an address like you@example.com',
  newUserHint: 'New here? Your first code creates your account.',
  sendCode: 'E-mail me a code',
  usePassword: 'Use a password',
  useCode: 'Use a code instead',
  submit: 'Sign in',
  privacy: {
    title: 'No ads. Your data is never sold.',
    message:
      'Your log lives on this phone. Vehicles, records and photos are backed up to your account.',
  },
  agreement: 'By continuing, you accept the terms.',
  password: {
    label: 'Password',
    required: 'Enter your password',
    show: 'Show password',
    hide: 'Hide password',
    forgot: 'Forgot password',
    newLabel: 'New password',
    newHint: 'At least {{minimum}} characters. Your other phones will be signed out.',
    tooShort: 'Use at least {{minimum}} characters',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'We sent a six-digit code to {{email}}. It works for ten minutes.',
    label: 'Code',
    incomplete: 'Enter all six digits',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  reset: {
    title: 'Choose a new password',
    message: 'Your code was right. Set a new password now, or do it later in Settings.',
    submit: 'Save and sign in',
    skip: 'Not now',
  },
  previousData: {
    title: 'Keep the log on this phone?',
    message:
      'This phone holds a log from an earlier account with your address. That account no longer exists on the server, so this may be the only copy.',
    keep: 'Keep it and back it up',
    erase: 'Erase it and start fresh',
    eraseTitle: 'Erase the earlier log?',
    eraseMessage: 'Its vehicles, records and photos are removed from this phone for good.',
    eraseConfirm: 'Erase for good',
  },
  openFailed:
    'Your log could not be opened. Check your free storage, update the app and try again.',
} as const;
