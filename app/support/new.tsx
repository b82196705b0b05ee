import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/support/new-ticket-screen')).NewTicketScreen,
);
