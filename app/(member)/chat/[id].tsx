import { onDemand } from '@/components/ui';

export default onDemand(async () => (await import('@/components/chat/thread-screen')).ThreadScreen);
