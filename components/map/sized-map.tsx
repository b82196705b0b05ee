import { wrapLongitude, type Position } from '@tarima/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/layout';
import { groupMarkers, indexMarkers } from '@/utils/map-clusters';
import type { Size } from '@/utils/map-view';
import type { MapProps } from './map-props';
import { clusterSpot, createMarkerSpots, originSpot, pinSpot } from './spots';
import { Surface, usePinZoom } from './surface';
import { useCamera } from './use-camera';

/** Five decimals are about a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

/** Decides what the map shows. The platform's `Surface` draws it. */
export function SizedMap({ size, ...map }: MapProps & { size: Size }): ReactNode {
  const { markers, chosen, onChoose, origin, pin, covered = {}, still = false } = map;
  const { t } = useTranslation();
  const { view, surface, onRest, returnToFrame } = useCamera(map, size, usePinZoom());
  const index = useMemo(() => indexMarkers(markers ?? []), [markers]);
  const { lone, clusters } = groupMarkers(index, view);

  function movePin({ lat, lng }: Position): void {
    pin?.onMove?.({ lat: rounded(lat), lng: rounded(wrapLongitude(lng)) });
  }

  const spots = clusters.map((cluster) => ({
    ...clusterSpot(cluster, t),
    onPress: () => surface.current?.moveTo({ centre: cluster.position, zoom: cluster.opensAt }),
  }));

  return (
    <>
      <Surface
        ref={surface}
        view={view}
        covered={covered}
        still={still}
        hub={origin ?? pin?.position ?? null}
        spots={[
          ...spots,
          ...createMarkerSpots(lone, { view, others: spots, chosen, onChoose, t }),
          ...(origin ? [originSpot(origin, t)] : []),
          ...(pin ? [{ ...pinSpot(pin, t), onDrop: pin.onMove && movePin }] : []),
        ]}
        onRest={onRest}
        onPress={(position) => {
          movePin(position);
          onChoose?.(null);
        }}
      />
      {returnToFrame && (
        <IconButton
          look="tonal"
          icon="zoom-out-map"
          label={t('discover.map.showAll')}
          onPress={returnToFrame}
          style={styles.showAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showAll: { position: 'absolute', top: 12, right: 12, boxShadow: FLOATING_SHADOW },
});
