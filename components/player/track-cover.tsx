import type { ReactNode } from 'react';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';
import type { Track } from '@/utils/tracks';

const MAX_THUMBNAIL_SIZE = 112;

export function TrackCover({ track, size }: { track: Track; size: number }): ReactNode {
  const isThumbnail = size <= MAX_THUMBNAIL_SIZE;
  return (
    <Artwork
      picture={track.cover}
      size={isThumbnail ? 'small' : 'medium'}
      seed={track.postId}
      icon={KIND_ICONS.audio}
      iconSize={size / 2}
      style={{ width: size, height: size, borderRadius: isThumbnail ? radius.md : radius.xxl }}
    />
  );
}
