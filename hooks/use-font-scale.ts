import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';

/** The least window width, at a font scale of 1, at which words fit beside pictures and controls. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** The factor by which the system's text size setting scales body text. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
}

/** Whether text is so large for the window that layouts should stack and drop their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
