import type { AppNotification } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { PostThumbnail } from '@/components/posts/post-thumbnail';
import { Avatar, IconDisc, Text, Touchable } from '@/components/ui';
import { radius, SMALL_PHONE_WIDTH, space } from '@/constants/layout';
import { NOTIFICATION_STYLES } from '@/constants/notifications';
import { themedStyles } from '@/contexts/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { describeNotification, formatActors } from '@/utils/notifications';

const PICTURE_SIZE = 44;

/** The latest actor's avatar with the kind's icon or, for a decision of the team, the icon alone. */
function NotificationIcon({ notification }: { notification: AppNotification }): ReactNode {
  const styles = useStyles();
  const {
    kind,
    read,
    actors: [actor],
  } = notification;
  const { icon } = NOTIFICATION_STYLES[kind];
  if (!actor) {
    const isNegative = kind === 'post_rejected' || kind === 'post_removed';
    return <IconDisc icon={icon} look={isNegative ? 'danger' : 'tonal'} size={PICTURE_SIZE} />;
  }
  return (
    <View>
      <Avatar profile={actor} size={PICTURE_SIZE} />
      <View style={[styles.kindBadge, !read && styles.unread]}>
        <IconDisc icon={icon} size={22} />
      </View>
    </View>
  );
}

/** `title` with its substring `subject` in semibold. Never truncated, since the verb comes last. */
function NotificationTitle({ title, subject }: { title: string; subject: string }): ReactNode {
  const start = title.indexOf(subject);
  return (
    <Text variant="detail">
      {title.slice(0, start)}
      <Text variant="detail" weight="semibold">
        {subject}
      </Text>
      {title.slice(start + subject.length)}
    </Text>
  );
}

interface NotificationRowProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body } = describeNotification(notification, t);
  const { read, post, created_at } = notification;
  const age = useFormats().ago(created_at);
  const isWideEnough = useWindowDimensions().width / useFontScale() >= SMALL_PHONE_WIDTH;

  return (
    <Touchable
      aria-label={dotted(!read && t('notifications.unread'), title, body, age)}
      onPress={onPress}
      style={[styles.row, !read && styles.unread]}
    >
      <NotificationIcon notification={notification} />
      <View style={styles.text}>
        <NotificationTitle title={title} subject={formatActors(notification, t) || title} />
        {body ? (
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
        <View style={styles.age}>
          {!read && <View style={styles.unreadDot} />}
          <Text variant="caption" tone={read ? 'muted' : 'primary'}>
            {age}
          </Text>
        </View>
      </View>
      {post && isWideEnough && <PostThumbnail post={post} size={PICTURE_SIZE} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: 12,
    borderRadius: radius.lg,
  },
  unread: { backgroundColor: colors.containerLow },
  kindBadge: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  text: { flex: 1, gap: 2 },
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.primary },
}));
