import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, Pressable, type ViewProps } from 'react-native';
import { usePlayback } from '@/store/playback';
import { showsMedia } from '@/utils/posts';
import type { PostProps } from './post-props';

export function openPost(id: string): void {
  router.push(`/post/${id}`);
}

/**
 * Opens the post on a tap between the controls inside it. It is not a control itself, since one
 * cannot contain others: keyboards and screen readers use "Open post".
 */
export function OpenPostArea({ post, ...view }: PostProps & ViewProps): ReactNode {
  const hasActiveVideo = usePlayback(({ video }) => showsMedia(post, video?.mediaId));
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      // On a phone, an enabled Pressable intercepts the touches of the video's native controls.
      disabled={hasActiveVideo && Platform.OS !== 'web'}
      onPress={hasActiveVideo ? undefined : () => openPost(post.id)}
      {...view}
    />
  );
}
