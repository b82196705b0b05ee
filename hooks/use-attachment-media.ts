import { useQueries } from '@tanstack/react-query';
import type { Media } from '@tarima/contract';
import { useTheme } from '@/contexts/theme';
import type { Attachment, DeviceAttachment } from '@/utils/post-form';
import { getDraftFileOptions } from './draft-files';

function buildLocalMedia(attachment: DeviceAttachment, url: string, color: string): Media {
  const { id, type, size_bytes, duration_s, width, height } = attachment;
  const file = { id, url, size_bytes, width, height };
  return type === 'image'
    ? { ...file, type, duration_s: null, thumbhash: '', color }
    : { ...file, type, duration_s };
}

/** Attachments in the form that post components display. Omits files that cannot be read yet. */
export function useAttachmentMedia(attachments: readonly Attachment[]): Media[] {
  const { colors } = useTheme();
  const uris = useQueries({
    queries: attachments.map((attachment) =>
      getDraftFileOptions(attachment.source === 'device' ? attachment.fileKey : null),
    ),
  });
  return attachments.flatMap((attachment, index) => {
    if (attachment.source === 'post') return attachment;
    const uri = uris[index]?.data;
    return uri ? buildLocalMedia(attachment, uri, colors.container) : [];
  });
}
