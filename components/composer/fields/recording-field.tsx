import { MEDIA_LIMITS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { Row } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import type { Draft } from '@/utils/draft';
import { dotted, formatFileSize } from '@/utils/formats';
import { formatDuration } from '@/utils/tracks';
import { KindArtwork } from '../kind-artwork';
import { AddFileButton } from './add-file-button';
import { ItemMenuButton } from './item-menu';
import { useAttachmentList } from './use-attachment-list';

interface RecordingFieldProps {
  draft: Draft;
  type: 'video' | 'audio';
}

export function RecordingField({ draft, type }: RecordingFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const sourceSheet = useOverlay();
  const { fieldRef, ...list } = useAttachmentList(draft, type);
  const addLabel = t(`composer.media.add.${type}`);
  const limits = t(`composer.media.limits.${type}`, {
    minutes: MEDIA_LIMITS.video.seconds / 60,
    size: formatFileSize(MEDIA_LIMITS[type].bytes, language),
  });

  return (
    <Field ref={fieldRef} label={t(`posts.kinds.${type}`)} hint={limits} error={list.error}>
      {list.attachments.map((attachment, index) => {
        const { id, duration_s, size_bytes } = attachment;
        const fileName = attachment.source === 'device' ? attachment.fileName : null;
        const name = fileName ?? t(`composer.media.item.${type}`, { number: index + 1 });
        return (
          <Row
            key={id}
            leading={<KindArtwork kind={type} />}
            title={name}
            tone={id === draft.failure?.attachmentId ? 'error' : 'text'}
            detail={dotted(
              duration_s ? formatDuration(duration_s) : null,
              size_bytes ? formatFileSize(size_bytes, language) : null,
            )}
            action={<ItemMenuButton name={name} index={index} list={list} />}
            style={styles.file}
          />
        );
      })}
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

const useStyles = themedStyles((colors) => ({
  file: {
    paddingLeft: 12,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
}));
