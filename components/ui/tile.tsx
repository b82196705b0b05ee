import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/layout';
import { MAX_TILE_FONT_SCALE } from '@/constants/typography';
import { dotted } from '@/utils/formats';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface TileProps extends TouchableProps {
  label: string;
  detail?: string;
  large?: boolean;
}

const SHADE = ['#00000000', '#000000a6', '#000000e0'] as const;

/** Rounded artwork with its label on a gradient. The children are the artwork, filling the tile. */
export function Tile({ label, detail, large, style, children, ...props }: TileProps): ReactNode {
  return (
    <Touchable aria-label={dotted(label, detail)} style={[styles.tile, style]} {...props}>
      {children}
      <LinearGradient
        colors={SHADE}
        locations={[0, 0.35, 1]}
        style={[styles.caption, large && styles.roomy]}
      >
        <Text
          variant={large ? 'title' : 'label'}
          weight="semibold"
          tone="onArtwork"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            tone="onArtwork"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          >
            {detail}
          </Text>
        ) : null}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radius.lg },
  caption: { padding: 10, paddingTop: space.xl },
  roomy: { padding: space.md },
});
