import type { ProfileSummary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { Avatar, IconDisc } from '@/components/ui';

/** `profile` is null for a suspended or deleted account. */
export function PeerAvatar({
  profile,
  size,
}: {
  profile: ProfileSummary | null;
  size: number;
}): ReactNode {
  if (!profile) return <IconDisc icon="person-off" look="neutral" size={size} />;
  return <Avatar profile={profile} size={size} />;
}
