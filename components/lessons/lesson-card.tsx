import { nameIn, SUBJECTS, type Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostLink } from '@/components/posts/post-link';
import { AuthorRating } from '@/components/trade/author-rating';
import { Avatar, Card, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/utils/formats';
import { LessonLocation, LessonPrice } from './lesson-parts';

export function LessonCard({ post }: { post: Post }): ReactNode {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { lesson, author, body } = post;
  if (!lesson) return null;

  const subject = nameIn(SUBJECTS, lesson.subject, language);
  return (
    <View role="article" aria-label={dotted(subject, author.display_name)} style={styles.cell}>
      <PostLink postId={post.id}>
        <Card style={styles.card}>
          <View style={styles.top}>
            {!isLargeText && <Avatar profile={author} size={72} />}
            <View style={styles.details}>
              <Text variant="section" numberOfLines={2}>
                {subject}
              </Text>
              <Text variant="detail" numberOfLines={1}>
                {author.display_name}
              </Text>
              <AuthorRating author={author} />
            </View>
          </View>
          {body !== '' && (
            <Text variant="detail" tone="muted" numberOfLines={2}>
              {body}
            </Text>
          )}
          <View style={styles.footer}>
            <View style={styles.location}>
              <LessonLocation lesson={lesson} />
            </View>
            <LessonPrice lesson={lesson} tone="primary" />
          </View>
        </Card>
      </PostLink>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.md, paddingVertical: space.xs },
  card: { gap: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  location: { flexGrow: 1, flexBasis: 150 },
});
