import type { Rating } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Row, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import { Stars } from './stars';

export function RatingItem({ rating }: { rating: Rating }): ReactNode {
  const formats = useFormats();
  const { author, text } = rating;
  return (
    <View style={styles.rating}>
      <Row
        leading={<Avatar profile={author} size={40} />}
        title={author.display_name}
        detail={formats.ago(rating.updated_at)}
        trailing={<Stars value={rating.stars} />}
        onPress={() => router.push(`/profile/${author.id}`)}
      />
      {text ? (
        <Text variant="detail" selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { paddingBottom: space.xs },
  text: { paddingHorizontal: space.md, paddingBottom: 12 },
});
