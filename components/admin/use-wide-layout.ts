import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/layout';
import { useFontScale } from '@/hooks/use-font-scale';

/** Whether the console has room for its navigation rail and side-by-side panes. */
export function useWideLayout(): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width >= COLUMN_WIDTH.wide * Math.max(1, fontScale);
}
