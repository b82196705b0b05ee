export const lessons = {
  title: 'Lessons',
  lead: 'Find your teacher',
  advertise: 'Advertise',
  subject: 'Instrument or subject',
  popular: 'Popular subjects',
  mode: 'Format',
  askPrice: 'Price on request',
  messageTeacher: 'Message teacher',
  empty: 'No lessons yet',
  emptyHint: 'Do you teach? Advertising here is free.',
  noMatch: 'No lessons match',
  noMatchHint: 'Try online lessons, or another city.',
} as const;
