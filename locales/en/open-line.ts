export const openLine = {
  open: 'Open',
  closed: 'Closed',
  always_open: 'Open 24 hours',
  by_appointment: 'By appointment',
  closes: { soon: 'until {{time}}', later: 'until {{day}}\u00a0{{time}}' },
  opens: { soon: 'opens {{time}}', later: 'opens {{day}}\u00a0{{time}}' },
  // The count is the hour.
  time_one: '{{time}}',
  time_other: '{{time}}',
} as const;
