import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/discover/discover-screen')).DiscoverScreen,
);
