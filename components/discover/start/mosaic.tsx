import type { PlaceType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import luthier from '@/assets/tiles/luthier.webp';
import rehearsalSpace from '@/assets/tiles/rehearsal_space.webp';
import shop from '@/assets/tiles/shop.webp';
import studio from '@/assets/tiles/studio.webp';
import trainingCentre from '@/assets/tiles/training_centre.webp';
import venue from '@/assets/tiles/venue.webp';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { PictureTile } from './picture-tile';

/** On a grid of three by three. */
interface Cell {
  column: number;
  row: number;
  span: number;
}

const TILES: readonly (Cell & { type: PlaceType; picture: number })[] = [
  { type: 'rehearsal_space', picture: rehearsalSpace, column: 0, row: 0, span: 2 },
  { type: 'venue', picture: venue, column: 2, row: 0, span: 1 },
  { type: 'studio', picture: studio, column: 2, row: 1, span: 1 },
  { type: 'shop', picture: shop, column: 0, row: 2, span: 1 },
  { type: 'training_centre', picture: trainingCentre, column: 1, row: 2, span: 1 },
  { type: 'luthier', picture: luthier, column: 2, row: 2, span: 1 },
];

function getCellStyle({ column, row, span }: Cell): ViewStyle {
  const toPercent = (thirds: number): DimensionValue => `${(thirds * 100) / 3}%`;
  const size = toPercent(span);
  return {
    position: 'absolute',
    left: toPercent(column),
    top: toPercent(row),
    width: size,
    height: size,
  };
}

/** The six kinds of place. */
export function Mosaic({ onChoose }: { onChoose: (type: PlaceType) => void }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.margins}>
      <View style={isLargeText ? styles.twoColumns : styles.grid}>
        {TILES.map(({ type, picture, ...cell }) => (
          <PictureTile
            key={type}
            picture={picture}
            label={t(`discover.tiles.${type}`)}
            large={cell.span > 1 && !isLargeText}
            onPress={() => onChoose(type)}
            style={isLargeText ? styles.half : getCellStyle(cell)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: 12 },
  grid: { width: '100%', minWidth: '100%', aspectRatio: 1, maxHeight: 440 },
  twoColumns: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%', aspectRatio: 1 },
});
