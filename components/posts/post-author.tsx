import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Tag, Text, Touchable } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { formatShortAge } from '@/utils/short-age';
import type { PostProps } from './post-props';

/** Who posted, as which type of profile, and when. Leads to the profile. */
export function PostAuthor({ post }: PostProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const { author } = post;
  return (
    <Touchable role="link" onPress={() => router.push(`/profile/${author.id}`)} style={styles.row}>
      <Avatar profile={author} size={TOUCH_TARGET} />
      <View style={styles.texts}>
        <Text variant="subtitle" weight="semibold" numberOfLines={1}>
          {author.display_name}
        </Text>
        <View style={styles.details}>
          <Tag look="tonal" label={formats.type(author.type)} style={styles.typeBadge} />
          <Text variant="caption" weight="regular" tone="muted">
            {formatShortAge(post.published_at ?? post.created_at, t, language)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** The author, with an icon button (the child) at the end of the line. */
export function PostHeader({ post, children }: PropsWithChildren<PostProps>): ReactNode {
  return (
    <View style={styles.header}>
      <PostAuthor post={post} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -12 },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  typeBadge: { paddingVertical: 1, paddingHorizontal: 6 },
});
