import type { Comment } from '@tarima/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { TradePostActions } from '@/components/trade/post-actions';
import {
  Dialog,
  PagedList,
  RowsSkeleton,
  Section,
  Text,
  useKeyboardState,
  usePullToRefresh,
} from '@/components/ui';
import { space } from '@/constants/layout';
import { useComments, useDeleteComment } from '@/hooks/comments';
import { useItemOverlay } from '@/hooks/use-item-overlay';
import { acceptsReactions } from '@/utils/posts';
import { PostHeader } from '../post-author';
import { PostContent } from '../post-content';
import { PostMenuButton } from '../post-menu-button';
import type { PostProps } from '../post-props';
import { PostStatus } from '../post-status';
import { ReactionBar } from '../reaction-bar';
import { CommentBox } from './comment-box';
import { CommentRow } from './comment-row';

interface PostThreadProps extends PostProps {
  refetchPost: () => Promise<unknown>;
}

/** The whole post over its comments, with the send box pinned below. */
export function PostThread({ post, refetchPost }: PostThreadProps): ReactNode {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const deletion = useDeleteComment(post.id);
  const refreshControl = usePullToRefresh(() => Promise.all([refetchPost(), comments.refetch()]));
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const deleteDialog = useItemOverlay<Comment['id']>();
  const canReact = acceptsReactions(post);

  const header = (
    <>
      <View style={styles.post}>
        <PostHeader post={post}>
          <PostMenuButton post={post} />
        </PostHeader>
        <PostStatus post={post} />
        <PostContent post={post} expanded />
        {canReact && <ReactionBar post={post} onComment={() => inputRef.current?.focus()} />}
      </View>
      <TradePostActions post={post} />
      {(canReact || post.comment_count > 0) && <Section title={t('comments.title')} />}
    </>
  );

  return (
    <>
      <PagedList
        query={comments}
        header={header}
        renderItem={(comment) => <CommentRow comment={comment} onDelete={deleteDialog.open} />}
        empty={
          canReact && (
            <Text variant="detail" tone="muted" style={styles.empty}>
              {t('comments.empty')}
            </Text>
          )
        }
        skeleton={<RowsSkeleton rows={Math.min(post.comment_count, 3)} picture={44} />}
        refreshControl={refreshControl}
        scrollToId={sentCommentId}
        clearance={space.md + keyboardHeight}
      />
      {canReact && (
        // A new key after each comment clears the form and its idempotency key.
        <CommentBox key={sentCommentId} post={post} inputRef={inputRef} onSent={setSentCommentId} />
      )}
      <Dialog
        overlay={deleteDialog}
        title={t('comments.deleteTitle')}
        confirm={{
          label: t('common.delete'),
          busy: deletion.isPending,
          onPress: () =>
            deleteDialog.item &&
            deletion.mutate(deleteDialog.item, { onSettled: deleteDialog.close }),
        }}
        destructive
      />
    </>
  );
}

const styles = StyleSheet.create({
  post: { gap: 12, paddingHorizontal: space.md },
  empty: { paddingHorizontal: space.md },
});
