import type { Profile } from '@tarima/contract';

export interface ProfileProps {
  profile: Profile;
}
