import type { AppNotification } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostThumbnail } from '@/components/posts/post-thumbnail';
import { Avatar, IconDisc, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { NOTIFICATION_STYLES } from '@/constants/notifications';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { describeNotification } from '@/utils/notifications';

const PICTURE_SIZE = 48;

/** The latest actor's avatar with the kind's icon or, for a decision of the team, the icon alone. */
function NotificationIcon({ notification }: { notification: AppNotification }): ReactNode {
  const styles = useStyles();
  const {
    kind,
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
      <View style={styles.kindBadge}>
        <IconDisc icon={icon} size={22} />
      </View>
    </View>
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

  return (
    <Touchable
      aria-label={dotted(!read && t('notifications.unread'), title, body, age)}
      onPress={onPress}
      style={[styles.row, !read && styles.unreadRow]}
    >
      <NotificationIcon notification={notification} />
      <View style={styles.text}>
        <Text variant="label" weight={read ? 'regular' : 'semibold'} numberOfLines={4}>
          {title}
        </Text>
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
      {post && <PostThumbnail post={post} size={PICTURE_SIZE} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    marginHorizontal: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  unreadRow: { backgroundColor: colors.containerLow },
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
