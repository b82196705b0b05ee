import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/leaving/delete-account-screen')).DeleteAccountScreen,
);
