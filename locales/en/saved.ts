export const saved = {
  title: 'Saved',
  add: 'Save {{name}}',
  remove: 'Remove {{name}} from Saved',
  removed: '{{name}} is no longer saved',
  undo: 'Undo',
  empty: 'Nothing saved yet',
  emptyHint: 'Tap the bookmark on a place to keep it here. Only you see this list.',
  discover: 'Discover places',
} as const;
