export const support = {
  title: 'Support',
  detail: 'Ask a question or tell us of a problem',
  write: 'Contact support',
  lead: 'Tell us what happened. You will be notified of our answer.',
  subject: 'Subject',
  message: 'Message',
  sent: 'Sent to support',
  empty: 'How can we help?',
  emptyHint: 'Your questions and our answers are kept here.',
  team: 'Tarima support',
  status: {
    open: 'Waiting',
    answered: 'Answered',
    closed: 'Closed',
  },
} as const;
