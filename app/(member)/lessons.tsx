import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/lessons/lessons-screen')).LessonsScreen,
);
