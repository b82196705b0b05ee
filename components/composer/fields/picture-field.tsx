import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/form/field';
import { PictureBadge } from '@/components/form/picture-badge';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { AttachmentThumbnail } from '@/components/outbox/attachment-thumbnail';
import { POSTER_ASPECT_RATIO } from '@/components/posts/post-cover';
import { Grid, Touchable } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import type { Draft } from '@/utils/draft';
import type { Attachment } from '@/utils/post-form';
import { AddFileButton } from './add-file-button';
import { ItemMenu, type ListItemProps } from './item-menu';
import { useAttachmentList } from './use-attachment-list';

const PURPOSES = {
  photos: { isRequired: true, maxCount: Infinity },
  optionalPhotos: { isRequired: false, maxCount: Infinity },
  poster: { isRequired: true, maxCount: 1 },
  cover: { isRequired: false, maxCount: 1 },
} as const;

interface PictureFieldProps {
  draft: Draft;
  purpose: keyof typeof PURPOSES;
}

export function PictureField({ draft, purpose }: PictureFieldProps): ReactNode {
  const { t } = useTranslation();
  const sourceSheet = useOverlay();
  const { isRequired, maxCount } = PURPOSES[purpose];
  const { fieldRef, ...list } = useAttachmentList(draft, 'image', maxCount);
  const { count, remainingCount, canReplace, error } = list;
  const aspectRatio = purpose === 'poster' ? POSTER_ASPECT_RATIO : 1;
  const addButton = {
    label: t(canReplace ? 'composer.media.replace' : `composer.media.add.${purpose}`),
    icon: canReplace ? 'swap-horiz' : 'add-photo-alternate',
    busy: list.isPicking,
    onPress: sourceSheet.open,
  } as const;
  if (count === 0 && remainingCount <= 0) return null;

  return (
    <Field
      ref={fieldRef}
      label={t(`composer.media.${purpose}`)}
      hint={count > 1 ? t('composer.media.orderHint') : undefined}
      error={error}
      counter={maxCount > 1 ? { used: count, limit: count + remainingCount } : undefined}
    >
      {count === 0 ? (
        <AddFileButton
          layout={isRequired ? 'large' : 'row'}
          invalid={Boolean(error)}
          {...addButton}
        />
      ) : (
        <Grid narrowest={maxCount > 1 ? 86 : 136} cellStyle={{ aspectRatio }}>
          {list.attachments.map((attachment, index) => (
            <PictureTile
              key={attachment.id}
              attachment={attachment}
              name={t('composer.media.item.image', { number: index + 1 })}
              isRefused={attachment.id === draft.failure?.attachmentId}
              index={index}
              list={list}
            />
          ))}
          {remainingCount > 0 && <AddFileButton layout="cell" {...addButton} />}
          {canReplace && <AddFileButton layout="labelledCell" {...addButton} />}
        </Grid>
      )}
      <PictureSourceSheet overlay={sourceSheet} title={addButton.label} onChoose={list.pick} />
    </Field>
  );
}

interface PictureTileProps extends ListItemProps {
  attachment: Attachment;
  isRefused: boolean;
}

function PictureTile({ attachment, isRefused, ...item }: PictureTileProps): ReactNode {
  const menu = useOverlay();
  return (
    <>
      <Touchable aria-label={item.name} onPress={menu.open} style={styles.tile}>
        <AttachmentThumbnail attachment={attachment} style={styles.tile} />
        <PictureBadge isRefused={isRefused} />
      </Touchable>
      <ItemMenu overlay={menu} {...item} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radius.lg },
});
