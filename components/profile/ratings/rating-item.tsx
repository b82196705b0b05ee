import type { Rating } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportAction } from '@/components/report/use-report-action';
import { Avatar, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { Stars } from './stars';

export function RatingItem({ rating }: { rating: Rating }): ReactNode {
  const formats = useFormats();
  const report = useReportAction('rating', rating.id);
  const { author, text } = rating;
  const isOwn = author.user_id === useMe().user.id;
  return (
    <View role="article" aria-label={author.display_name}>
      <Row
        leading={<Avatar profile={author} size={40} />}
        title={author.display_name}
        detail={formats.type(author.type)}
        action={!isOwn && <IconButton tone="muted" {...report} />}
        onPress={() => router.push(`/profile/${author.id}`)}
        style={styles.author}
      />
      <View style={styles.body}>
        <View style={styles.score}>
          <Stars value={rating.stars} />
          <Text variant="caption" weight="regular" tone="muted">
            {formats.ago(rating.updated_at)}
          </Text>
        </View>
        {text ? (
          <Text variant="detail" selectable>
            {text}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  author: { paddingRight: space.xs },
  body: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
  score: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
