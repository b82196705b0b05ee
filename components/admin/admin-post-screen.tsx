import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PostProps } from '@/components/posts/post-props';
import { Button, Loaded, Screen, ScreenScroll, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { usePostAsAdmin } from '@/hooks/admin';
import { RecentActions } from './actions/recent-actions';
import { FullPost } from './full-post';
import { FullPostSkeleton } from './full-post-skeleton';
import { useRemovePostAction } from './use-remove-post-action';

/** A post of any status, with the decisions about it. */
export function AdminPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePostAsAdmin(id);
  return (
    <Screen>
      <TopBar title={t('posts.title')} />
      <Loaded query={query} skeleton={<FullPostSkeleton />}>
        {(post) => (
          <ScreenScroll contentContainerStyle={styles.content}>
            <FullPost post={post} />
            <RecentActions title={t('admin.actions.history')} targetId={post.id} />
            <RemovePostButton post={post} />
          </ScreenScroll>
        )}
      </Loaded>
    </Screen>
  );
}

function RemovePostButton({ post }: PostProps): ReactNode {
  const removal = useRemovePostAction(post);
  if (!removal) return null;
  const { icon, label, onPress } = removal;
  return <Button look="danger" icon={icon} label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  button: { margin: space.md },
});
