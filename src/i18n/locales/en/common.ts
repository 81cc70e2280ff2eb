export const common = {
  appName: 'Odoledger',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  moreActions: 'More actions',
  openSettings: 'Open phone settings',
  optional: 'Optional',
  remove: 'Remove',
  retry: 'Try again',
  save: 'Save',
  showMore: 'Show more',
  showAll: 'Show all {{total}}',
  showFewer: 'Show fewer',
  seeAll: 'See all',
  undo: 'Undo',
  clearSearch: 'Clear search',
  loading: 'Loading',
  saveFailed:
    'That could not be saved, and nothing was changed. Check your free storage and try again.',
  loadError: {
    title: 'This could not be loaded',
    message: 'Your data has not been changed.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  notFound: {
    title: 'Nothing here',
    message: 'The link is out of date, or what it pointed to has been deleted.',
    action: 'Go to Garage',
  },
  errorPage: {
    unexpected: {
      title: 'Something went wrong',
      message: 'This screen ran into a problem. Everything you saved is still on this phone.',
    },
    startFailed: {
      title: 'Odoledger could not start',
      message:
        'Your log could not be opened, and nothing was deleted. Check that your phone has free storage, then try again.',
    },
    newerDatabase: {
      title: 'Update Odoledger',
      message:
        'The log on this phone was saved by a newer version of the app. Install the latest version to open it. Nothing was changed.',
    },
    showDetails: 'Show technical details',
  },
} as const;
