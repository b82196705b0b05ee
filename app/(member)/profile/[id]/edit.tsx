import { onDemand } from '@/components/ui';

export default onDemand(
  async () => (await import('@/components/profile-form/edit-profile-screen')).EditProfileScreen,
);
