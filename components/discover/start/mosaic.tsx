import type { PlaceType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import luthier from '@/assets/tiles/luthier.webp';
import rehearsalSpace from '@/assets/tiles/rehearsal_space.webp';
import shop from '@/assets/tiles/shop.webp';
import studio from '@/assets/tiles/studio.webp';
import trainingCentre from '@/assets/tiles/training_centre.webp';
import venue from '@/assets/tiles/venue.webp';
import { PictureTile } from './picture-tile';

interface Piece {
  type: PlaceType;
  picture: number;
  /** Its place on a grid of three by three. */
  column: number;
  row: number;
  span: number;
}

const PIECES: readonly Piece[] = [
  { type: 'rehearsal_space', picture: rehearsalSpace, column: 0, row: 0, span: 2 },
  { type: 'venue', picture: venue, column: 2, row: 0, span: 1 },
  { type: 'studio', picture: studio, column: 2, row: 1, span: 1 },
  { type: 'shop', picture: shop, column: 0, row: 2, span: 1 },
  { type: 'training_centre', picture: trainingCentre, column: 1, row: 2, span: 1 },
  { type: 'luthier', picture: luthier, column: 2, row: 2, span: 1 },
];

const thirds = (count: number): DimensionValue => `${(count * 100) / 3}%`;

/** The six kinds of place. */
export function Mosaic({ onChoose }: { onChoose: (type: PlaceType) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.margins}>
      <View style={styles.grid}>
        {PIECES.map(({ type, picture, column, row, span }) => (
          <PictureTile
            key={type}
            picture={picture}
            label={t(`discover.tiles.${type}`)}
            large={span > 1}
            onPress={() => onChoose(type)}
            style={[
              styles.piece,
              { left: thirds(column), top: thirds(row), width: thirds(span), height: thirds(span) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: 12 },
  grid: { width: '100%', minWidth: '100%', aspectRatio: 1, maxHeight: 440 },
  piece: { position: 'absolute' },
});
