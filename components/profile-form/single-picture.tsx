import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bind } from '@/components/form/bind';
import { Field } from '@/components/form/field';
import { PictureBadge } from '@/components/form/picture-badge';
import { PictureSourceSheet } from '@/components/form/picture-source-sheet';
import { Photo, Touchable } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import { usePicturePicker } from '@/hooks/use-picture-picker';
import { fillIn, useEnclosingForm, type ProfileUploads } from '@/hooks/use-profile-form';
import { EmptyFrame } from './empty-frame';
import { UnfinishedPicture } from './unfinished-picture';

interface SinglePictureProps {
  slot: 'avatar_id' | 'cover_id';
  uploads: ProfileUploads;
  style: StyleProp<ViewStyle>;
}

/** The avatar or the cover: a frame that is tapped to fill, change or empty it. */
export function SinglePicture({ slot, uploads, style }: SinglePictureProps): ReactNode {
  const { t } = useTranslation();
  const form = useEnclosingForm();
  const sheet = useOverlay();
  const picker = usePicturePicker(1, (files) => uploads.add(slot, files));
  const [chosenId, pictures] = useWatch({ control: form.control, name: [slot, 'pictures'] });
  const picture = pictures?.find(({ id }) => id === chosenId);
  const upload = uploads.unfinished.find((one) => one.slot === slot);
  const label = t(`profileForm.fields.${slot}`);

  const settled = (
    <Touchable
      aria-label={t(`profileForm.pictures.${picture ? 'change' : 'add'}`, { label })}
      onPress={sheet.open}
      style={styles.fill}
    >
      {picture && !picker.isBusy ? (
        <>
          <Photo picture={picture} size="medium" style={styles.fill} />
          <PictureBadge icon="edit" />
        </>
      ) : (
        <EmptyFrame busy={picker.isBusy} />
      )}
    </Touchable>
  );
  const removal = picture !== undefined && {
    label: t('common.remove'),
    icon: 'delete-outline' as const,
    destructive: true,
    onPress: () => fillIn(form, { [slot]: null }),
  };
  return (
    <View style={style}>
      <Bind control={form.control} name={slot}>
        {({ ref, error }) => (
          <Field ref={ref} label={label} error={error}>
            <View style={styles.frame}>
              {upload ? <UnfinishedPicture upload={upload} uploads={uploads} /> : settled}
            </View>
          </Field>
        )}
      </Bind>
      <PictureSourceSheet overlay={sheet} title={label} onChoose={picker.pick} others={[removal]} />
    </View>
  );
}

export const PICTURE_HEIGHT = 112;

const styles = StyleSheet.create({
  frame: { height: PICTURE_HEIGHT, overflow: 'hidden', borderRadius: radius.lg },
  fill: { flex: 1 },
});
