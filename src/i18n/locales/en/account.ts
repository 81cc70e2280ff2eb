export const account = {
  title: 'Account',
  profile: {
    title: 'Name and contact details',
    hint: 'All optional. They are stored with your account, and the app never reads your location.',
    displayName: 'Name',
    phoneNumber: 'Phone number',
    homeRegion: 'Home region',
    homeRegionHint: 'A city, state or country',
    saved: 'Details saved',
  },
  password: {
    set: 'Set a password',
    setHint: 'You sign in with e-mailed codes',
    change: 'Change password',
    submit: 'Save password',
    saved: 'Password saved',
  },
  confirmation: {
    currentPassword: 'Current password',
    needsCode: 'To confirm that it is you, we will send a code to {{email}}.',
  },
  sessions: {
    title: 'Signed-in phones',
    hint: 'A signed-out phone loses access to your backup. It keeps its copy of the log, but asks to sign in once it goes online.',
    unnamed: 'Unnamed phone',
    current: 'This phone',
    lastUsed: 'Last active {{date}}',
    signOutLabel: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage: 'It stops backing up and receiving changes until someone signs in on it again.',
    signedOut: '{{name}} was signed out',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your log stays on this phone for your next sign-in. Backup, reminders and the widget pause until then.',
  },
  deletion: {
    title: 'Delete account',
    warningTitle: 'This cannot be undone',
    warning:
      'Your account, vehicles, records and photos are removed from the server and from this phone. A PRO subscription must be canceled in your app store.',
    export: 'Export your log first',
    exportHint: 'Keep a copy of everything, for free',
    submit: 'Delete account for good',
    deleted: 'Your account was deleted',
    eraseFailed:
      'Your account was deleted, but its data is still on this phone. Remove the app to erase it.',
  },
} as const;
