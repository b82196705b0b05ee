import { boundsAt, type Bounds, type SearchMarker } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TarimaMap } from '@/components/map';
import { Bone, Button, FAB_CLEARANCE, NotLoaded, Skeleton } from '@/components/ui';
import { FLOATING_SHADOW, radius, space } from '@/constants/layout';
import { useMarkers } from '@/hooks/discover';
import { useTown } from '@/hooks/towns';
import { without } from '@/utils/params';
import { worthFraming } from '@/utils/search';
import { counted, type Findings } from '../results/use-findings';
import { ViewSwitch } from '../results/view-switch';
import { MapNotes } from './map-notes';
import { MapPanel } from './map-panel';

/** The id of the marker that is open, or the results that have none. */
type Opened = SearchMarker['id'] | typeof UNMAPPED | null;
const UNMAPPED = Symbol('unmapped');

export function ResultMap({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const { search, understood, device, remember } = findings;
  const query = useMarkers(search);
  const nearTown = useTown(understood.near);
  const [opened, setOpened] = useState<Opened>(null);
  const [move, setMove] = useState<{ to: Bounds | null; during: string }>();
  const [coveredBelow, setCoveredBelow] = useState(FAB_CLEARANCE);
  const markers = query.data?.items ?? [];
  const chosen = markers.find(({ id }) => id === opened) ?? null;
  // Another search frames the map anew, which undoes the move.
  const subject = JSON.stringify(search);
  const movedTo = move?.during === subject && move.to;

  function searchArea(area: Bounds): void {
    findings.change(without(['town_id', 'radius_km']));
    findings.keepWithin(area);
    setMove(undefined);
  }

  if (!query.data) {
    return (
      <ScrollView contentContainerStyle={styles.notLoaded}>
        <NotLoaded query={query} skeleton={<MapSkeleton />} />
      </ScrollView>
    );
  }
  const panel = { onOpen: remember, onClose: () => setOpened(null) };
  return (
    <View style={styles.frame}>
      <TarimaMap
        label={t('discover.map.label')}
        frame={search.bounds ? undefined : worthFraming(markers, understood)}
        markers={markers}
        chosen={chosen}
        onChoose={(marker) => setOpened(marker?.id ?? null)}
        origin={understood.near === undefined ? device.position : nearTown}
        onMove={(to) => setMove({ to, during: subject })}
        covered={{ bottom: coveredBelow }}
        style={styles.map}
      />
      {movedTo && (
        <View style={styles.above}>
          <Button
            look="tonal"
            icon="search"
            label={t('discover.map.searchArea')}
            onPress={() => searchArea(movedTo)}
            style={styles.searchArea}
          />
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) => setCoveredBelow(nativeEvent.layout.height)}
        style={styles.below}
      >
        {chosen ? (
          <MapPanel
            key={chosen.id}
            search={{ ...search, bounds: boundsAt(chosen) }}
            title={chosen.count > 1 ? t('discover.map.here', counted(chosen.count)) : undefined}
            {...panel}
          />
        ) : opened === UNMAPPED ? (
          <MapPanel
            search={{ ...search, unmapped: true }}
            title={t('discover.notOnMap')}
            {...panel}
          />
        ) : (
          <MapNotes
            findings={findings}
            isComplete={query.data.complete}
            onShowUnmapped={() => setOpened(UNMAPPED)}
          />
        )}
        <ViewSwitch findings={findings} />
      </View>
    </View>
  );
}

function MapSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.frame}>
      <Bone flex={1} borderRadius={0} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginTop: space.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  map: { flex: 1 },
  notLoaded: { flexGrow: 1, justifyContent: 'center' },
  // The insets clear the map's own button in the top corner.
  above: {
    position: 'absolute',
    top: 12,
    left: 64,
    right: 64,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  searchArea: { paddingHorizontal: 14, boxShadow: FLOATING_SHADOW },
  below: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '80%',
    gap: space.sm,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
});
