import type { ProfileSummary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { TYPE_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';
import { Artwork } from './artwork';

interface AvatarProps {
  profile: Pick<ProfileSummary, 'id' | 'type' | 'avatar'>;
  size?: number;
}

/** Past this many points the small picture would blur on a sharp screen. */
const LARGEST_SMALL = 112;

export function Avatar({ profile, size = 48 }: AvatarProps): ReactNode {
  return (
    <Artwork
      picture={profile.avatar}
      size={size > LARGEST_SMALL ? 'medium' : 'small'}
      seed={profile.id}
      icon={TYPE_ICONS[profile.type]}
      iconSize={size / 2}
      style={{ width: size, height: size, borderRadius: Math.min(size / 4, radius.xl) }}
    />
  );
}
