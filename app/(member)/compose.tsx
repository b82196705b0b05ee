import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/composer/composer-screen')).ComposerScreen,
);
