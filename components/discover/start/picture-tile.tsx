import { Image } from 'expo-image';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from '@/components/ui';
import { space } from '@/constants/layout';

interface PictureTileProps extends Omit<ComponentProps<typeof Tile>, 'children'> {
  picture: number;
}

/** An illustrated tile with half a gap around it, so that shares of a row line up exactly. */
export function PictureTile({ picture, style, ...tile }: PictureTileProps): ReactNode {
  return (
    <View style={[styles.slot, style]}>
      <Tile style={styles.tile} {...tile}>
        <Image source={picture} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { padding: space.xs },
  tile: { flex: 1 },
});
