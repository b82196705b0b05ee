export const feed = {
  greeting: 'Good to hear from you',
  empty: 'Follow profiles or publish your first post',
  firstPostHint: 'A photo, a song or your next date helps people nearby find you.',
  firstPost: 'Create a post',
  suggestions: 'Profiles to follow',
} as const;
