import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useLatest } from '@/hooks/use-latest';
import { beside, type MapView } from '@/utils/map-view';
import type { Spot } from '../map-props';
import { useLayer } from './use-layer.web';

/** Within a level, Leaflet stacks markers by how far down the map they are, in points. */
const LEVEL_HEIGHT = 10_000;
const BARE_BUTTON: CSSProperties = { padding: 0, border: 0, background: 'none', cursor: 'pointer' };

interface SpotMarkersProps {
  map: LeafletMap;
  view: MapView;
  spots: readonly Spot[];
}

export function SpotMarkers({ map, view, spots }: SpotMarkersProps): ReactNode {
  return spots.map((spot) => (
    <SpotMarker key={spot.id} map={map} {...spot} position={beside(view.centre, spot.position)} />
  ));
}

/** Leaflet places an empty element and React draws into it, so a name never passes as HTML. */
function SpotMarker({ map, ...spot }: Spot & { map: LeafletMap }): ReactNode {
  const { position, width, height, anchor, level, label, drawing, onPress } = spot;
  const latest = useLatest(spot);
  const [holder] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker(position, {
      icon: divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      interactive: Boolean(onPress ?? spot.onDrop),
      draggable: Boolean(spot.onDrop),
      autoPan: true,
      autoPanOnFocus: false,
      keyboard: false,
    }),
  );

  useLayer(map, marker);
  useEffect(() => {
    marker.setLatLng([position.lat, position.lng]).setZIndexOffset(level * LEVEL_HEIGHT);
  }, [marker, position.lat, position.lng, level]);
  useEffect(() => {
    // Unless the marker itself listens for a click, Leaflet also reports it as a click on the map.
    const handlers = {
      click: () => latest.current.onPress?.(),
      dragend: () => latest.current.onDrop?.(marker.getLatLng()),
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, latest]);

  const box: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    left: -width / 2,
    top: -anchor,
    width,
    height,
  };
  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} style={{ ...box, ...BARE_BUTTON }}>
        {drawing}
      </button>
    ) : (
      <div role="img" aria-label={label} aria-hidden={!label} style={box}>
        {drawing}
      </div>
    ),
    holder,
  );
}
