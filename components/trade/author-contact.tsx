import type { Post } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { useStartConversation } from '@/hooks/conversations';
import { useFormats } from '@/hooks/use-formats';
import { AuthorRating } from './author-rating';

interface AuthorContactProps {
  post: Post;
  /** Without it there is no message button. */
  messageLabel?: string;
}

/** The seller, teacher or business behind a post, and the button that writes to them about it. */
export function AuthorContact({ post, messageLabel }: AuthorContactProps): ReactNode {
  const formats = useFormats();
  const conversation = useStartConversation();
  const { author } = post;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/profile/${author.id}`)} style={styles.author}>
        <Avatar profile={author} size={64} />
        <View style={styles.details}>
          <Text weight="semibold" numberOfLines={2}>
            {author.display_name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {formats.describeProfile(author)}
          </Text>
          <AuthorRating author={author} />
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      {messageLabel !== undefined && (
        <Button
          icon="chat-bubble"
          label={messageLabel}
          busy={conversation.isPending}
          onPress={() => conversation.start({ profileId: author.id, postId: post.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginTop: space.md, marginHorizontal: space.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1 },
});
