import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';

/** The factor by which the system's text size setting scales body text. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
}
