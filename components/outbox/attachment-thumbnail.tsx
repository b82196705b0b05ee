import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getGradientSeed } from '@/components/composer/kind-artwork';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useAttachmentMedia } from '@/hooks/use-attachment-media';
import { getVideoFrame, type Attachment } from '@/utils/post-form';

interface AttachmentThumbnailProps {
  attachment: Attachment;
  style: StyleProp<ViewStyle>;
}

export function AttachmentThumbnail({ attachment, style }: AttachmentThumbnailProps): ReactNode {
  const [media] = useAttachmentMedia([getVideoFrame(attachment) ?? attachment]);
  const kind = attachment.type === 'image' ? 'photo' : attachment.type;
  return (
    <Artwork
      picture={media?.type === 'image' ? media : null}
      size="small"
      seed={getGradientSeed(kind)}
      icon={KIND_ICONS[kind]}
      iconSize={24}
      style={style}
    />
  );
}
