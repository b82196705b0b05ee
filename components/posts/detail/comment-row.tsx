import type { Comment } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportAction } from '@/components/report/use-report-action';
import { Avatar, IconButton, Text, Touchable } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useLanguage } from '@/hooks/use-language';
import { formatShortAge } from '@/utils/short-age';

interface CommentRowProps {
  comment: Comment;
  onDelete: (id: string) => void;
}

export function CommentRow({ comment, onDelete }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, author } = comment;
  const isOwn = useMe().user.id === author.user_id;
  const reportAction = useReportAction('comment', id);
  const deleteAction = {
    icon: 'delete-outline',
    label: t('comments.delete'),
    onPress: () => onDelete(id),
  } as const;

  return (
    <View
      role="article"
      aria-label={t('comments.byAuthor', { name: author.display_name })}
      style={styles.row}
    >
      <Touchable
        role="link"
        aria-label={author.display_name}
        onPress={() => router.push(`/profile/${author.id}`)}
      >
        <Avatar profile={author} size={TOUCH_TARGET} />
      </Touchable>
      <View style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label" weight="semibold" numberOfLines={1} style={styles.name}>
            {author.display_name}
          </Text>
          <Text variant="caption" weight="regular" tone="muted">
            {formatShortAge(comment.created_at, t, language)}
          </Text>
        </View>
        <Text selectable>{comment.body}</Text>
      </View>
      <IconButton tone="outline" {...(isOwn ? deleteAction : reportAction)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  texts: { flex: 1, marginLeft: 12 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexShrink: 1 },
});
