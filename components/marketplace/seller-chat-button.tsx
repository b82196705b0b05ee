import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBarButton } from '@/components/trade/top-bar-button';
import { useMe } from '@/contexts/member';
import { useStartConversation } from '@/hooks/conversations';

/** For Post Detail's top bar, because a listing's pictures push "Message seller" out of view. */
export function SellerChatButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const conversation = useStartConversation();
  const isOwn = useMe().user.id === post.author.user_id;
  if (isOwn || !post.listing || post.listing.state === 'sold') return null;

  return (
    <TopBarButton
      icon="chat-bubble"
      label={t('marketplace.chat')}
      busy={conversation.isPending}
      onPress={() => conversation.start({ profileId: post.author.id, postId: post.id })}
    />
  );
}
