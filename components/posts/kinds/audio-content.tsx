import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackRow } from '@/components/player/track-row';
import { getPictures, splitTitle } from '@/utils/posts';
import { buildTracks } from '@/utils/tracks';
import { PostPictures } from '../post-pictures';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';
import { CoverPanel } from './cover-panel';

export function AudioContent({ post, expanded }: PostContentProps): ReactNode {
  const { t } = useTranslation();
  const tracks = buildTracks(post, t('player.recording'));
  const count = tracks.length;
  const { title, body } = splitTitle(post.body);
  const defaultTitle = count > 1 ? t('posts.linkCount', { count }) : t('player.recording');
  return (
    <>
      <PostText post={{ body }} expanded={expanded} />
      <CoverPanel
        post={post}
        cover={tracks[0]?.cover}
        title={title || defaultTitle}
        detail={post.author.display_name}
      >
        {tracks.map((track, index) => (
          <TrackRow key={index} track={track} queue={tracks} />
        ))}
      </CoverPanel>
      <PostPictures pictures={getPictures(post).slice(1)} expanded={expanded} />
    </>
  );
}
