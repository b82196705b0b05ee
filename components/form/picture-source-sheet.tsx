import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuAction, type SheetProps } from '@/components/ui';
import type { MediaSource } from '@/services/media';

interface PictureSourceSheetProps extends Pick<SheetProps, 'overlay' | 'title'> {
  onChoose: (source: MediaSource) => void;
  /** Further actions, such as removing the present picture. */
  others?: readonly (MenuAction | false)[];
}

/** Asks whether a picture comes from the library or the camera. */
export function PictureSourceSheet({
  onChoose,
  others = [],
  ...sheet
}: PictureSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      actions={[
        { label: t('controls.library'), icon: 'photo-library', onPress: () => onChoose('library') },
        { label: t('controls.camera'), icon: 'photo-camera', onPress: () => onChoose('camera') },
        ...others,
      ]}
      {...sheet}
    />
  );
}
