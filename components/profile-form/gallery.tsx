import { PROFILE_LIMITS, type Picture } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bind } from '@/components/form/bind';
import { Field } from '@/components/form/field';
import { PictureBadge } from '@/components/form/picture-badge';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { Grid, MenuSheet, Photo, Touchable } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import { usePicturePicker } from '@/hooks/use-picture-picker';
import { fillIn, useEnclosingForm, type ProfileUploads } from '@/hooks/use-profile-form';
import { removedAt } from '@/utils/lists';
import { EmptyFrame } from './empty-frame';
import { UnfinishedPicture } from './unfinished-picture';

/** A place's photos, in the order in which its profile shows them. */
export function Gallery({ uploads }: { uploads: ProfileUploads }): ReactNode {
  const { t } = useTranslation();
  const form = useEnclosingForm();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [ids = [], pictures] = useWatch({ control, name: ['photo_ids', 'pictures'] });
  const unfinished = uploads.unfinished.filter(({ slot }) => slot === 'photo_ids');
  const counter = { used: ids.length + unfinished.length, limit: PROFILE_LIMITS.photos };
  const sheet = useOverlay();
  const picker = usePicturePicker(counter.limit - counter.used, (files) =>
    uploads.add('photo_ids', files),
  );
  const label = t('profileForm.fields.photo_ids');

  const grid = (
    <Grid narrowest={100} cellStyle={styles.frame}>
      {ids.map((id, index) => (
        <GalleryPhoto
          key={id}
          name={t('profileForm.pictures.photo', { number: index + 1 })}
          picture={pictures?.find((picture) => picture.id === id)}
          isRefused={Boolean(errors.photo_ids?.[index])}
          onPutFirst={
            index > 0 && (() => fillIn(form, { photo_ids: [id, ...removedAt(ids, index)] }))
          }
          onRemove={() => fillIn(form, { photo_ids: removedAt(ids, index) })}
        />
      ))}
      {unfinished.map((upload) => (
        <UnfinishedPicture key={upload.file.uri} upload={upload} uploads={uploads} />
      ))}
      {counter.used < counter.limit && (
        <Touchable
          aria-label={t('profileForm.pictures.add', { label })}
          disabled={picker.isBusy}
          onPress={sheet.open}
          style={styles.fill}
        >
          <EmptyFrame busy={picker.isBusy} />
        </Touchable>
      )}
    </Grid>
  );
  return (
    <Bind control={control} name="photo_ids">
      {({ ref, error }) => (
        <Field ref={ref} label={label} error={error} counter={counter}>
          {grid}
          <PictureSourceSheet overlay={sheet} title={label} onChoose={picker.pick} />
        </Field>
      )}
    </Bind>
  );
}

interface GalleryPhotoProps {
  name: string;
  picture: Picture | undefined;
  isRefused: boolean;
  onPutFirst: (() => void) | false;
  onRemove: () => void;
}

function GalleryPhoto({
  name,
  picture,
  isRefused,
  onPutFirst,
  onRemove,
}: GalleryPhotoProps): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  return (
    <>
      <Touchable aria-label={name} onPress={menu.open} style={styles.fill}>
        {picture && <Photo picture={picture} size="small" style={styles.fill} />}
        <PictureBadge isRefused={isRefused} />
      </Touchable>
      <MenuSheet
        overlay={menu}
        title={name}
        actions={[
          onPutFirst && {
            label: t('profileForm.pictures.putFirst'),
            icon: 'first-page',
            onPress: onPutFirst,
          },
          {
            label: t('common.remove'),
            icon: 'delete-outline',
            destructive: true,
            onPress: onRemove,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.lg },
  fill: { flex: 1 },
});
