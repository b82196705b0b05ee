import type { ReactNode } from 'react';
import { LessonBanner } from '@/components/lessons/lesson-banner';
import type { PostContentProps } from '../post-props';
import { PhotoContent } from './photo-content';

export function LessonContent({ post, expanded }: PostContentProps): ReactNode {
  return (
    <>
      {post.lesson && <LessonBanner lesson={post.lesson} />}
      <PhotoContent post={post} expanded={expanded} />
    </>
  );
}
