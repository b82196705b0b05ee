// One entry point makes the console one on-demand bundle, which members never download.
export { ActionsScreen } from './actions/actions-screen';
export { AdminNavigator } from './admin-navigator';
export { AdminPostScreen } from './admin-post-screen';
export { MembersScreen } from './members/members-screen';
export { OverviewScreen } from './overview-screen';
export { QueueScreen } from './queue/queue-screen';
export { ReportsScreen } from './reports/reports-screen';
export { TicketsScreen } from './tickets/tickets-screen';
