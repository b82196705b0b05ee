import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/marketplace/my-listings-screen')).MyListingsScreen,
);
