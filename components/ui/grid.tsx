import { Children, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/layout';
import { MAX_TILE_FONT_SCALE } from '@/constants/typography';
import { useFontScale } from '@/hooks/use-font-scale';

interface GridProps {
  /** The least width of a cell, at the usual size of text. */
  narrowest: number;
  /** The font scale at which the cells' text stops growing. */
  maxFontScale?: number;
  cellStyle?: StyleProp<ViewStyle>;
}

const COLUMNS_UNTIL_MEASURED = 3;

/** A few children in as many equal columns as fit. */
export function Grid({
  narrowest,
  maxFontScale = MAX_TILE_FONT_SCALE,
  cellStyle,
  children,
}: PropsWithChildren<GridProps>): ReactNode {
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const [width, setWidth] = useState(0);
  const fitting = Math.max(1, Math.floor(width / (narrowest * fontScale + space.sm)));
  const columns = width > 0 ? fitting : COLUMNS_UNTIL_MEASURED;
  // Rounded down, or the last cell of a row could be pushed to the next.
  const share = `${Math.floor(10_000 / columns) / 100}%` as const;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.slot, { width: share }]}>
              <View style={[styles.cell, cellStyle]}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { padding: space.xs },
  cell: { flexGrow: 1 },
});
