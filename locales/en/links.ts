export const links = {
  copied: 'Link copied',
  notShared: 'The link could not be shared',
  notOpened: 'No app on this device can open that',
} as const;
