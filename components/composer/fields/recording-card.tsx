import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useLanguage } from '@/hooks/use-language';
import { dotted, formatFileSize } from '@/utils/formats';
import type { Attachment } from '@/utils/post-form';
import { formatDuration } from '@/utils/tracks';
import { AudioAttachmentPlayer, VideoAttachmentPlayer } from './attachment-players';
import { ItemMenuButton, type ListItemProps } from './item-menu';

interface RecordingCardProps extends Omit<ListItemProps, 'name'> {
  attachment: Attachment;
  isRefused: boolean;
}

/** A draft's video or audio file: its player, over its name, size and menu. */
export function RecordingCard({
  attachment,
  isRefused,
  index,
  list,
}: RecordingCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { type, duration_s, size_bytes } = attachment;
  const fileName = attachment.source === 'device' ? attachment.fileName : null;
  const name = fileName ?? t(`composer.media.item.${type}`, { number: index + 1 });

  return (
    <View role="group" aria-label={name} style={styles.card}>
      {type === 'video' ? (
        <VideoAttachmentPlayer attachment={attachment} index={index} />
      ) : (
        <AudioAttachmentPlayer attachment={attachment} title={name} />
      )}
      <Row
        title={name}
        tone={isRefused ? 'error' : 'text'}
        detail={dotted(
          duration_s ? formatDuration(duration_s) : null,
          size_bytes ? formatFileSize(size_bytes, language) : null,
        )}
        action={<ItemMenuButton name={name} index={index} list={list} />}
        style={styles.details}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.lg, backgroundColor: colors.container },
  details: { paddingRight: space.xs },
}));
