import type { Picture } from '@tarima/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork, Text } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { deepened, gradientOf } from '@/utils/colors';
import type { PostProps } from '../post-props';

interface CoverPanelProps extends PostProps {
  cover: Picture | null | undefined;
  title: string;
  detail: string;
}

/** A cover and a title over a list of tracks, on a dark shade of the cover's colour. */
export function CoverPanel({
  post,
  cover,
  title,
  detail,
  children,
}: PropsWithChildren<CoverPanelProps>): ReactNode {
  const backgroundColor = deepened(cover?.color ?? gradientOf(post.id)[0]);
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.header}>
        <Artwork
          picture={cover}
          size="small"
          seed={post.id}
          icon={KIND_ICONS[post.kind]}
          iconSize={44}
          style={styles.cover}
        />
        <View style={styles.texts}>
          <Text variant="section" tone="onArtwork">
            {title}
          </Text>
          <Text variant="detail" tone="onArtwork" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: 12, borderRadius: radius.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { width: '32%', maxWidth: 96, aspectRatio: 1, borderRadius: radius.md },
  texts: { flex: 1 },
});
