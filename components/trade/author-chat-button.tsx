import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/contexts/member';
import { useStartConversation } from '@/hooks/conversations';
import { TopBarButton } from './top-bar-button';

/** For Post Detail's top bar, because pictures and text push `AuthorContact` out of view. */
export function AuthorChatButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const conversation = useStartConversation();
  const isOwn = useMe().user.id === post.author.user_id;
  const isOnOffer = post.listing ? post.listing.state !== 'sold' : post.kind === 'lesson';
  if (isOwn || !isOnOffer) return null;

  return (
    <TopBarButton
      icon="chat-bubble"
      label={t('trade.chat')}
      busy={conversation.isPending}
      onPress={() => conversation.start({ profileId: post.author.id, postId: post.id })}
    />
  );
}
