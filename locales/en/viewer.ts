export const viewer = {
  title: 'Photos',
  photo: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
} as const;
