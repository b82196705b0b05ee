export const openLine = {
  open: 'Open',
  closed: 'Closed',
  always_open: 'Open 24 hours',
  by_appointment: 'By appointment',
  until: 'until {{moment}}',
  opens: 'opens {{moment}}',
} as const;
