import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorChatButton } from '@/components/trade/author-chat-button';
import { Loaded, Screen, TopBar } from '@/components/ui';
import { usePost } from '@/hooks/posts';
import { getDisplayedPost } from '@/utils/posts';
import { ThreadSkeleton } from '../post-skeleton';
import { PostThread } from './post-thread';

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const post = query.data && getDisplayedPost(query.data);

  // A plain repost's likes and comments belong to its original.
  if (post && post !== query.data) return <Redirect href={`/post/${post.id}`} />;
  return (
    <Screen>
      <TopBar title={t(post && post.kind !== 'text' ? `posts.kinds.${post.kind}` : 'posts.title')}>
        {post && <AuthorChatButton post={post} />}
      </TopBar>
      <Loaded query={query} skeleton={<ThreadSkeleton />}>
        {(data) => <PostThread key={data.id} post={data} refetchPost={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
