import type { PostKind } from '@tarima/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { AudioContent } from './kinds/audio-content';
import { ConcertContent } from './kinds/concert-content';
import { LessonContent } from './kinds/lesson-content';
import { LinkContent } from './kinds/link-content';
import { ListingContent } from './kinds/listing-content';
import { OfferContent } from './kinds/offer-content';
import { PhotoContent } from './kinds/photo-content';
import { PlaylistContent } from './kinds/playlist-content';
import { TextContent } from './kinds/text-content';
import { VideoContent } from './kinds/video-content';
import { openPost, OpenPostArea } from './open-post';
import { PostHeader } from './post-author';
import type { PostContentProps } from './post-props';
import { PostText } from './post-text';

const CONTENT_BY_KIND: Record<PostKind, ComponentType<PostContentProps>> = {
  photo: PhotoContent,
  video: VideoContent,
  audio: AudioContent,
  text: TextContent,
  link: LinkContent,
  playlist: PlaylistContent,
  offer: OfferContent,
  concert: ConcertContent,
  lesson: LessonContent,
  marketplace: ListingContent,
};

/** The body of a post of any kind, without its author or reactions. */
export function PostContent({ post, expanded = false }: PostContentProps): ReactNode {
  const styles = useStyles();
  const Content = post.is_repost ? RepostContent : CONTENT_BY_KIND[post.kind];
  return (
    <View style={styles.content}>
      <Content post={post} expanded={expanded} />
    </View>
  );
}

function RepostContent({ post, expanded }: PostContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { original } = post;
  return (
    <>
      <PostText post={post} expanded={expanded} />
      {original ? (
        <OpenPostArea post={original} style={[styles.content, styles.original]}>
          <PostHeader post={original}>
            <IconButton
              icon="chevron-right"
              tone="muted"
              label={t('posts.open')}
              onPress={() => openPost(original.id)}
            />
          </PostHeader>
          <PostContent post={original} expanded={expanded} />
        </OpenPostArea>
      ) : (
        <Notice icon="visibility-off" message={t('posts.unavailable')} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { gap: 12 },
  original: {
    padding: 12,
    borderWidth: 1,
    borderColor: colors.containerHigh,
    borderRadius: radius.lg,
  },
}));
