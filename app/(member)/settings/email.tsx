import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/settings/address-screen')).AddressScreen,
);
