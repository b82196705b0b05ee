import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/concerts/profile-concerts-screen')).ProfileConcertsScreen,
);
