export const filters = {
  title: 'Filters',
  clearAll: 'Clear all',
  show: 'Show results',
  least: '{{label}}, at least',
  most: '{{label}}, at most',
  any: 'Any',
  upTo: 'Up to {{to}}',
  backwards: 'This is below the minimum',
} as const;
