import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostContent } from '@/components/posts/post-content';
import type { PostProps } from '@/components/posts/post-props';
import { ProfileLink } from '@/components/profile/profile-link';
import { Tag } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';

/** A whole post, under its author and the facts that bear on its verdict. */
export function FullPost({ post }: PostProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, status, revision } = post;
  return (
    <>
      <ProfileLink profile={post.author} />
      <View style={styles.post}>
        <View style={styles.tags}>
          {status !== 'pending' && (
            <Tag
              look={status === 'approved' ? 'tonal' : 'danger'}
              label={t(`admin.post.status.${status}`)}
            />
          )}
          <Tag icon={KIND_ICONS[kind]} label={t(`posts.kinds.${kind}`)} />
          <Tag icon="schedule" label={formats.ago(post.submitted_at)} />
          {revision > 1 && <Tag icon="edit" label={t('admin.post.revision', { revision })} />}
          {status === 'pending' && post.published_at !== null && (
            <Tag look="tonal" label={t('admin.post.wasPublished')} />
          )}
        </View>
        <PostContent post={post} expanded />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  post: { gap: 12, paddingTop: space.xs, paddingHorizontal: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
