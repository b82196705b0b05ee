import type { Post } from '@tarima/contract';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Bone, PagedList, Skeleton } from '@/components/ui';
import { COLUMN_WIDTH, radius, space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { ListingTile } from './listing-tile';

const CELL_PADDING = 6;
const SKELETON_ROW_COUNT = 3;

type ListingGridProps = Omit<ComponentProps<typeof PagedList<Post>>, 'renderItem'>;

function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (isLargeText) return 1;
  return width < COLUMN_WIDTH.readable ? 2 : 3;
}

export function ListingGrid(list: ListingGridProps): ReactNode {
  const columnCount = useColumnCount();
  return (
    <PagedList
      numColumns={columnCount}
      renderItem={(post) => <ListingTile post={post} style={styles.cell} />}
      skeleton={<GridSkeleton columnCount={columnCount} />}
      contentContainerStyle={styles.grid}
      {...list}
    />
  );
}

function GridSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell, { width }]}>
          <Bone aspectRatio={1} borderRadius={radius.lg} />
          <Bone width="40%" height={18} />
          <Bone width="85%" />
          <Bone width="60%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md - CELL_PADDING },
  cell: { padding: CELL_PADDING, paddingBottom: 14 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { gap: space.sm },
});
