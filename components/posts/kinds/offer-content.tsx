import type { ReactNode } from 'react';
import { OfferBanner } from '@/components/trade/offer-banner';
import type { PostContentProps } from '../post-props';
import { PhotoContent } from './photo-content';

export function OfferContent({ post, expanded }: PostContentProps): ReactNode {
  return (
    <>
      {post.offer && <OfferBanner offer={post.offer} />}
      <PhotoContent post={post} expanded={expanded} />
    </>
  );
}
