import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/discover/saved-screen')).SavedScreen,
);
