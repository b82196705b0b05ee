import type { ReactNode } from 'react';
import { InlineVideo } from '@/components/player/inline-video';
import { getPictures } from '@/utils/posts';
import { PostPictures } from '../post-pictures';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

/** The post's pictures are the covers of its videos, in order. Any others follow them. */
export function VideoContent({ post, expanded }: PostContentProps): ReactNode {
  const videos = post.media.filter((file) => file.type === 'video');
  const pictures = getPictures(post);
  return (
    <>
      {videos.map((video, index) => (
        <InlineVideo key={index} video={video} cover={pictures[index]} />
      ))}
      <PostPictures pictures={pictures.slice(videos.length)} expanded={expanded} />
      <PostText post={post} expanded={expanded} />
    </>
  );
}
