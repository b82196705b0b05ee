import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo, Shelf, Touchable } from '@/components/ui';
import { PictureViewer } from '@/components/viewer/picture-viewer';
import { radius } from '@/constants/layout';
import type { ProfileProps } from './profile-props';

export function Gallery({ profile: { photos } }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <>
      <Shelf title={t('viewer.title')}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('viewer.photo', { number: index + 1, total: photos.length })}
            onPress={() => setShown(index)}
          >
            <Photo picture={photo} size="medium" style={styles.photo} />
          </Touchable>
        ))}
      </Shelf>
      <PictureViewer pictures={photos} index={shown} onChange={setShown} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 216, height: 156, borderRadius: radius.lg },
});
