import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as InlineText, View, type ImageStyle, type ViewStyle } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { splitAtLinks } from '@/utils/find-links';

/** The width of pictures and cards. It fits a window 320 wide. */
export const ATTACHMENT_WIDTH = 244;
const ASPECT_RATIO_RANGE = { min: 0.7, max: 2 };

/** Crops panoramas and long screenshots. The viewer shows them whole. */
export function getPictureStyle({ width, height }: { width: number; height: number }): ImageStyle {
  const { min, max } = ASPECT_RATIO_RANGE;
  const aspectRatio = Math.min(max, Math.max(min, width / height));
  return { width: ATTACHMENT_WIDTH, height: Math.round(ATTACHMENT_WIDTH / aspectRatio) };
}

/** For the parent of a `BubbleText` without text: it puts the time over the picture's corner. */
export const OVER_PICTURE: ViewStyle = { position: 'absolute', right: 0, bottom: 0 };

interface BubbleProps {
  isOwn: boolean;
  hasPicture: boolean;
}

export function Bubble({ isOwn, hasPicture, children }: PropsWithChildren<BubbleProps>): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.peer, hasPicture && styles.withPicture]}
    >
      {children}
    </View>
  );
}

const STATUS_ICONS = {
  sending: 'schedule',
  sent: 'done',
  read: 'done-all',
  failed: 'error-outline',
} as const satisfies Record<string, IconName>;

/** Links are only underlined here. The message's menu opens them, because pressables cannot nest. */
function MessageBody({ text, tone }: { text: string; tone: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Text tone={tone} style={styles.text}>
      {splitAtLinks(text).map((segment, index) =>
        segment.isLink ? (
          <InlineText key={index} style={styles.link}>
            {segment.text}
          </InlineText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

interface BubbleTextProps {
  text: string | null | undefined;
  createdAt: string;
  /** Only the member's own messages have one. */
  status?: keyof typeof STATUS_ICONS;
}

/** A message's text, followed by its time and delivery status. */
export function BubbleText({ text, createdAt, status }: BubbleTextProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const toneOnBubble = status ? 'onPrimaryContainer' : 'muted';
  const metadataTone = text ? toneOnBubble : 'onArtwork';
  return (
    <View style={styles.content}>
      {text ? <MessageBody text={text} tone={status ? 'onPrimaryContainer' : 'text'} /> : null}
      <View style={[styles.metadata, !text && styles.scrim]}>
        <Text variant="caption" weight="regular" tone={metadataTone}>
          {formats.time(createdAt)}
        </Text>
        {status && (
          <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
            <Icon
              name={STATUS_ICONS[status]}
              size={16}
              tone={status === 'read' && text ? 'success' : metadataTone}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: '85%', overflow: 'hidden', borderRadius: 20 },
  own: { borderBottomRightRadius: radius.xs, backgroundColor: colors.primaryContainer },
  peer: { borderBottomLeftRadius: radius.xs, backgroundColor: colors.container },
  withPicture: { width: ATTACHMENT_WIDTH },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  text: { flexShrink: 1, minWidth: 0, lineHeight: 22 },
  link: { textDecorationLine: 'underline' },
  scrim: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
}));
