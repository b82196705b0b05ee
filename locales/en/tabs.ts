export const tabs = {
  feed: 'Feed',
  discover: 'Discover',
  marketplace: 'Marketplace',
  chats: 'Chats',
  you: 'You',
} as const;
