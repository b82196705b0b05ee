/** The console's pages, in the order of its navigation rail. `backlog` names the badge's count. */
export const ADMIN_SECTIONS = [
  { name: 'overview', href: '/admin', icon: 'dashboard', backlog: null },
  { name: 'queue', href: '/admin/queue', icon: 'fact-check', backlog: 'posts' },
  { name: 'reports', href: '/admin/reports', icon: 'flag', backlog: 'reports' },
  { name: 'tickets', href: '/admin/tickets', icon: 'support-agent', backlog: 'tickets' },
  { name: 'members', href: '/admin/members', icon: 'people', backlog: null },
  { name: 'actions', href: '/admin/actions', icon: 'history', backlog: null },
] as const;

export type BacklogSection = Exclude<(typeof ADMIN_SECTIONS)[number], { backlog: null }>;
