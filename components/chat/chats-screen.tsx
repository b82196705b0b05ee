import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, PagedList, RowsSkeleton, Screen, ScreenHead } from '@/components/ui';
import { useConversations, useUnreadMessageCount } from '@/hooks/conversations';
import { usePrefetchHistories } from '@/hooks/messages';
import { CONVERSATION_AVATAR_SIZE, ConversationRow } from './conversation-row';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const conversations = useConversations();
  const count = useUnreadMessageCount();
  const lead = count > 0 ? t('chat.lead.unread', { count }) : t('chat.lead.default');
  usePrefetchHistories(conversations.data);

  return (
    <Screen>
      <PagedList
        query={conversations}
        header={<ScreenHead lead={lead} title={t('tabs.chats')} />}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        skeleton={<RowsSkeleton picture={CONVERSATION_AVATAR_SIZE} />}
        empty={
          <BlankSlate
            icon="forum"
            title={t('chat.empty.title')}
            hint={t('chat.empty.hint')}
            action={{
              icon: 'explore',
              label: t('chat.empty.action'),
              onPress: () => router.navigate('/discover'),
            }}
          />
        }
      />
    </Screen>
  );
}
