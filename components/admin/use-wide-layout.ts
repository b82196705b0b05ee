import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/layout';

/** Whether the console has room for its navigation rail and side-by-side panes. */
export function useWideLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= COLUMN_WIDTH.wide * Math.max(1, fontScale);
}
