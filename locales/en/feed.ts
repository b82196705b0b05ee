export const feed = {
  greeting: 'Good to hear from you',
  empty: 'Follow profiles or publish your first post',
} as const;
