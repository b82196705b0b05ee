import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/profile/follows-screen')).FollowersScreen,
);
