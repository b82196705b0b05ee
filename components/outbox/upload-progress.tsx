import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useUploadProgress } from '@/store/outbox';
import type { Draft } from '@/utils/draft';
import { listAttachments } from '@/utils/post-form';
import { AttachmentThumbnail } from './attachment-thumbnail';

/** Each file of a draft over its own progress bar. */
export function UploadProgress({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const inFlight = useUploadProgress();
  const attachments = listAttachments(draft.values);
  if (attachments.length === 0) return null;

  function getProgress(attachmentId: string): number {
    if (draft.mediaIds[attachmentId]) return 1;
    return attachmentId === inFlight.attachmentId ? inFlight.progress : 0;
  }

  return (
    <View style={styles.files}>
      {attachments.map((attachment, index) => {
        const name = t(`composer.media.item.${attachment.type}`, { number: index + 1 });
        return (
          <View key={attachment.id} style={styles.file}>
            <AttachmentThumbnail attachment={attachment} style={styles.thumbnail} />
            <ProgressBar
              label={t('outbox.uploading', { name })}
              progress={getProgress(attachment.id)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  files: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  file: { width: 56, gap: space.xs },
  thumbnail: { height: 56, borderRadius: radius.md },
});
