export const common = {
  languageTag: 'en',
  appName: 'Free Food Finder',
  and: 'and',
  back: 'Back',
  cancel: 'Cancel',
  changed: 'Changed',
  close: 'Close',
  done: 'Done',
  dismiss: 'Dismiss',
  loading: 'Loading',
  retry: 'Try again',
  offline: 'You’re offline',
  tabs: {
    map: 'Map',
    saved: 'Saved',
    more: 'More',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your saved sites and drafts are safe.',
  },
  storageError:
    'We couldn’t save that on this device. Free up some space and try again.',
};
