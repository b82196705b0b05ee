export const feed = {
  greeting: 'Good to hear from you',
  empty: 'Follow profiles or publish your first post',
  suggestions: 'Profiles to follow',
} as const;
