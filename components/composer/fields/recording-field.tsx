import { MEDIA_LIMITS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import type { Draft } from '@/utils/draft';
import { formatFileSize } from '@/utils/formats';
import { AddFileButton } from './add-file-button';
import { RecordingCard } from './recording-card';
import { useAttachmentList } from './use-attachment-list';

interface RecordingFieldProps {
  draft: Draft;
  type: 'video' | 'audio';
}

export function RecordingField({ draft, type }: RecordingFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sourceSheet = useOverlay();
  const { fieldRef, ...list } = useAttachmentList(draft, type);
  const addLabel = t(`composer.media.add.${type}`);
  const limits = t(`composer.media.limits.${type}`, {
    minutes: MEDIA_LIMITS.video.seconds / 60,
    size: formatFileSize(MEDIA_LIMITS[type].bytes, language),
  });

  return (
    <Field ref={fieldRef} label={t(`posts.kinds.${type}`)} hint={limits} error={list.error}>
      {list.attachments.map((attachment, index) => (
        <RecordingCard
          key={attachment.id}
          attachment={attachment}
          isRefused={attachment.id === draft.failure?.attachmentId}
          index={index}
          list={list}
        />
      ))}
      {list.remainingCount > 0 && (
        <AddFileButton
          layout={list.count === 0 ? 'large' : 'row'}
          label={addLabel}
          icon={type === 'video' ? 'video-call' : 'audio-file'}
          busy={list.isPicking}
          invalid={list.count === 0 && Boolean(list.error)}
          onPress={type === 'video' ? sourceSheet.open : () => list.pick('library')}
        />
      )}
      <PictureSourceSheet overlay={sourceSheet} title={addLabel} onChoose={list.pick} />
    </Field>
  );
}
