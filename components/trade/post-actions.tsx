import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConcertActions } from '@/components/concerts/concert-actions';
import { BuyerActions, SellerActions } from '@/components/marketplace/listing-actions';
import { useMe } from '@/contexts/member';
import { useProfile } from '@/hooks/profiles';
import { AuthorContact } from './author-contact';

/** What Post Detail offers under a listing, a concert, a lesson or an offer, with side margins. */
export function TradePostActions({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isAuthor = useMe().user.id === post.author.user_id;
  const { concert, listing, lesson, offer } = post;

  if (concert) return <ConcertActions postId={post.id} concert={concert} isAuthor={isAuthor} />;
  if (isAuthor) return listing && <SellerActions postId={post.id} listing={listing} />;
  if (listing) return <BuyerActions post={post} listing={listing} />;
  if (lesson) return <AuthorContact post={post} messageLabel={t('lessons.messageTeacher')} />;
  return offer && <OfferContact post={post} />;
}

/** Unlike a listing or a lesson, an offer accepts messages only if its author has `contact_in_app`. */
function OfferContact({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const acceptsMessages = useProfile(post.profile_id).data?.contact_in_app;
  return <AuthorContact post={post} messageLabel={acceptsMessages ? t('chat.start') : undefined} />;
}
