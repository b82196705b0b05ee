import { onDemand } from '@/components/ui';

export default onDemand(async () => (await import('@/components/admin/screens')).AdminNavigator);
