import type { SearchResult, Shelf as ShelfData } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bone, Loaded, Shelf, Skeleton, Tag, Tile } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useShelves } from '@/hooks/discover';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import type { Searching } from '@/hooks/use-search';
import { CardPicture } from '../card-picture';
import { openResult } from '../found-card';

export const TILE = { width: 156, height: 184 };

export function Shelves({ searching }: { searching: Searching }): ReactNode {
  const { t } = useTranslation();
  const query = useShelves(searching.search, searching.device.isSettled);

  function titleOf({ kind, town, search }: ShelfData): string {
    if (town) return t(`discover.shelves.${kind}.in`, { town: town.name });
    const isAroundMember = search.radius_km !== undefined && searching.wish.near === undefined;
    return t(`discover.shelves.${kind}.${isAroundMember ? 'near' : 'plain'}`);
  }

  return (
    <Loaded query={query} skeleton={<ShelfSkeleton />}>
      {(shelves) =>
        shelves.map((shelf) => (
          <Shelf
            key={shelf.kind}
            title={titleOf(shelf)}
            action={{ label: t('common.seeAll'), onPress: () => searching.change(shelf.search) }}
          >
            {shelf.items.map((result) => (
              <ShelfTile key={result.id} result={result} />
            ))}
          </Shelf>
        ))
      }
    </Loaded>
  );
}

function ShelfTile({ result }: { result: SearchResult }): ReactNode {
  const formats = useFormats();
  const isLargeText = useIsLargeText();

  return (
    <Tile
      label={result.display_name}
      detail={formats.type(result.type)}
      onPress={() => openResult(result)}
      style={TILE}
    >
      <CardPicture profile={result} size="medium" style={StyleSheet.absoluteFill} />
      <View style={styles.tags}>
        {result.rating_count > 0 && (
          <Tag look="onArtwork" icon="star" label={formats.rating(result.rating_avg)} />
        )}
        {result.distance_km !== null && !result.approximate && !isLargeText && (
          <Tag look="onArtwork" label={formats.distance(result.distance_km)} />
        )}
      </View>
    </Tile>
  );
}

function ShelfSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Bone width="50%" height={20} />
      <View style={styles.bones}>
        {[1, 2, 3, 4].map((key) => (
          <Bone key={key} {...TILE} borderRadius={radius.lg} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tags: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  skeleton: { gap: space.md, marginTop: space.xl, paddingLeft: space.md, overflow: 'hidden' },
  bones: { flexDirection: 'row', gap: 12 },
});
