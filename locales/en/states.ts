export const states = {
  offline: 'Offline',
  offlineTitle: 'No connection',
  offlineHint: 'This will load as soon as Tarima can be reached.',
  failed: 'That did not load',
  gone: 'Nothing here',
  goBack: 'Go back',
  noSuchScreen: 'This link leads nowhere in Tarima.',
  crashTitle: 'A string snapped',
  crashHint: 'Something went wrong in the app. Your drafts are safe.',
  suspendedTitle: 'Your account is suspended',
  suspendedHint: 'Your profiles and posts are hidden until it is restored.',
} as const;
