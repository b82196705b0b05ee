import { linkHost } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { openLink } from '@/services/open-link';
import { getPictures, splitTitle } from '@/utils/posts';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';
import { CoverPanel } from './cover-panel';

const ABRIDGED_LINK_COUNT = 3;

export function PlaylistContent({ post, expanded }: PostContentProps): ReactNode {
  const { t } = useTranslation();
  const links = expanded ? post.links : post.links.slice(0, ABRIDGED_LINK_COUNT);
  const hiddenCount = post.links.length - links.length;
  const { title, body } = splitTitle(post.body);
  return (
    <>
      <PostText post={{ body }} expanded={expanded} />
      <CoverPanel
        post={post}
        cover={getPictures(post)[0]}
        title={title || t('posts.kinds.playlist')}
        detail={t('posts.linkCount', { count: post.links.length })}
      >
        {links.map((link, index) => (
          <Touchable key={index} role="link" onPress={() => openLink(link.url)} style={styles.row}>
            <Text variant="label" tone="onArtwork" centered style={styles.number}>
              {index + 1}
            </Text>
            <View style={styles.texts}>
              <Text variant="label" tone="onArtwork" numberOfLines={expanded ? 4 : 1}>
                {link.title || link.url}
              </Text>
              <Text variant="caption" weight="regular" tone="onArtwork" numberOfLines={1}>
                {linkHost(link.url)}
              </Text>
            </View>
            <Icon name="open-in-new" size={18} tone="onArtwork" />
          </Touchable>
        ))}
        {hiddenCount > 0 && (
          <Text variant="label" tone="onArtwork" style={styles.more}>
            {t('posts.moreLinks', { count: hiddenCount })}
          </Text>
        )}
      </CoverPanel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { minWidth: space.lg },
  texts: { flex: 1 },
  more: { paddingLeft: space.xl, paddingTop: space.xs },
});
