import type { Conversation } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { useMe } from '@/contexts/member';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { useMessageDraft, useMessageQueue } from '@/store/unsent-messages';
import { formatMessagePreview, getPeerName } from '@/utils/conversations';
import { PeerAvatar } from './peer-avatar';
import { useDayLabel } from './use-day-label';

export const CONVERSATION_AVATAR_SIZE = 56;

/** A block, a failed message or a draft takes precedence over the last message. */
function usePreview(conversation: Conversation): { text: string; tone: Tone; icon?: IconName } {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const { id, last_message: message, blocked_by, unread_count } = conversation;
  const draft = useMessageDraft(userId, id).trim();
  const hasFailure = useMessageQueue(userId).some(
    ({ conversationId, failure }) => conversationId === id && failure,
  );

  if (blocked_by === userId)
    return { text: t('blocks.blockedByYou'), tone: 'muted', icon: 'block' };
  if (unread_count === 0) {
    if (hasFailure) return { text: t('chat.status.failed'), tone: 'error', icon: 'error-outline' };
    if (draft) return { text: t('chat.draftPreview', { text: draft }), tone: 'primary' };
  }
  if (!message) return { text: t('chat.noMessages'), tone: 'muted' };

  const text = formatMessagePreview(message, t);
  return {
    text: message.sender_id === userId ? t('chat.ownPreview', { text }) : text,
    tone: unread_count > 0 ? 'text' : 'muted',
    icon: message.image ? 'photo' : undefined,
  };
}

function LastMessageTime({ timestamp, tone }: { timestamp: string; tone: Tone }): ReactNode {
  const label = useDayLabel(timestamp, useFormats().time(timestamp));
  return (
    <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  );
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { id, peer_profile, last_message_at, unread_count: unread } = conversation;
  const name = getPeerName(conversation, t);
  const preview = usePreview(conversation);
  const isLargeText = useIsLargeText();
  const isUnread = unread > 0;
  const title = isUnread ? t('common.withUnread', { label: name, unread }) : name;

  return (
    <Touchable
      aria-label={`${title}: ${preview.text}`}
      onPress={() => router.navigate(`/chat/${id}`)}
      style={styles.row}
    >
      {!isLargeText && <PeerAvatar profile={peer_profile} size={CONVERSATION_AVATAR_SIZE} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="subtitle"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={1}
            style={styles.fill}
          >
            {name}
          </Text>
          {last_message_at && (
            <LastMessageTime timestamp={last_message_at} tone={isUnread ? 'primary' : 'muted'} />
          )}
        </View>
        <View style={styles.line}>
          {preview.icon && <Icon name={preview.icon} size={16} tone={preview.tone} />}
          <Text
            variant={isUnread ? 'label' : 'detail'}
            tone={preview.tone}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.text}
          </Text>
          <Badge count={unread} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
