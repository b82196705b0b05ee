import { useRecyclingState } from '@shopify/flash-list';
import type { Picture } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Photo, Tag, Touchable } from '@/components/ui';
import { PictureViewer } from '@/components/viewer/picture-viewer';
import { radius, space } from '@/constants/layout';
import { buildPictureRows, MAX_MEDIA_HEIGHT } from '@/utils/picture-rows';

const ABRIDGED_PICTURE_COUNT = 4;

interface PostPicturesProps {
  pictures: readonly Picture[];
  expanded?: boolean;
}

/** Pictures in justified rows. Each opens the viewer. */
export function PostPictures({ pictures, expanded = false }: PostPicturesProps): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useRecyclingState<number | null>(null, [pictures[0]?.id]);
  if (pictures.length === 0) return null;

  const visiblePictures = expanded ? pictures : pictures.slice(0, ABRIDGED_PICTURE_COUNT);
  const hiddenCount = pictures.length - visiblePictures.length;
  const rows = buildPictureRows(visiblePictures, expanded);
  const maxWidth = MAX_MEDIA_HEIGHT * Math.min(...rows.map(({ aspectRatio }) => aspectRatio));
  return (
    <View style={[styles.frame, { maxWidth }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { aspectRatio: row.aspectRatio }]}>
          {row.cells.map(({ picture, index, widthShare }) => (
            <Touchable
              key={index}
              aria-label={t('viewer.photo', { number: index + 1, total: pictures.length })}
              onPress={() => setViewerIndex(index)}
              style={{ flex: widthShare }}
            >
              <Photo picture={picture} size="medium" style={StyleSheet.absoluteFill} />
            </Touchable>
          ))}
        </View>
      ))}
      {hiddenCount > 0 && <Tag look="onArtwork" label={`+${hiddenCount}`} style={styles.count} />}
      {viewerIndex !== null && (
        // In a browser, a click inside the modal would bubble to the card and open the post.
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill}>
          <PictureViewer pictures={pictures} index={viewerIndex} onChange={setViewerIndex} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
  row: { width: '100%', flexDirection: 'row', gap: 2 },
  count: { position: 'absolute', right: space.sm, bottom: space.sm, pointerEvents: 'none' },
});
