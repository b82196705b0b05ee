export const offers = {
  title: 'Offers',
  validUntil: 'Valid until {{date}}',
  expired: 'Expired on {{date}}',
  noExpiry: 'No end date',
} as const;
