export const blocks = {
  title: 'Blocked people',
  detail: "They can't message or follow you",
  block: 'Block',
  unblock: 'Unblock',
  unblockNamed: 'Unblock {{name}}',
  confirmTitle: 'Block {{name}}?',
  confirmHint:
    "You won't be able to message, follow or rate each other, or see each other's posts, from any of your profiles. You can undo this in Settings.",
  blocked: 'You blocked {{name}}',
  blockedByYou: 'You blocked this user',
  empty: {
    title: "You haven't blocked anyone",
    hint: 'To block someone, open the menu on their profile or in your chat with them.',
  },
} as const;
