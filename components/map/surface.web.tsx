import 'leaflet/dist/leaflet.css';
import { map as createMap, tileLayer, type Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAbout } from '@/hooks/account';
import { useLatest } from '@/hooks/use-latest';
import { beside, ZOOM, type Camera } from '@/utils/map-view';
import { BaseMap } from './browser/base-map.web';
import { Controls } from './browser/controls.web';
import { SpotMarkers } from './browser/spot-markers.web';
import { useLayer } from './browser/use-layer.web';
import type { SurfaceProps } from './map-props';

// The z-index keeps Leaflet's own, which reach 1000, from rising over the rest of the screen.
const FILL: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };

function moveCamera(map: LeafletMap, { centre, zoom }: Camera, animate: boolean): void {
  map.setView(beside(map.getCenter(), centre), zoom, animate ? {} : { animate });
}

/** Without streets, it takes the towns around a pin to tell where it is. */
export function usePinZoom(): number {
  return useAbout().data?.map_tiles ? ZOOM.street : ZOOM.town;
}

/** Leaflet, over the operator's street tiles or else over a base map that is drawn here. */
export function Surface({ ref, ...props }: SurfaceProps): ReactNode {
  const { view, covered, still, spots, hub } = props;
  const tiles = useAbout().data?.map_tiles;
  const animate = !useReducedMotion();
  const element = useRef<HTMLDivElement>(null);
  const latest = useLatest(props);
  // Leaflet ignores `setView` during a zoom animation, so a move requested then is deferred.
  const isZooming = useRef(false);
  const deferredCamera = useRef<Camera>(null);
  const [map, setMap] = useState<LeafletMap>();

  useEffect(() => {
    if (!element.current) return undefined;
    const created = createMap(element.current, {
      center: latest.current.view.centre,
      zoom: latest.current.view.zoom,
      minZoom: ZOOM.world,
      maxZoom: ZOOM.closest,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      fadeAnimation: false,
      zoomAnimation: animate,
      inertia: animate,
    });
    created.on('click', ({ latlng }) => latest.current.onPress(latlng));
    created.on('zoomanim', () => {
      isZooming.current = true;
    });
    created.on('moveend', () => {
      const deferred = deferredCamera.current;
      isZooming.current = false;
      deferredCamera.current = null;
      if (deferred) moveCamera(created, deferred, false);
      else latest.current.onRest({ centre: created.getCenter(), zoom: created.getZoom() });
    });
    setMap(created);
    return () => void created.remove();
  }, [animate, latest]);

  useEffect(() => void map?.invalidateSize(), [map, view.width, view.height]);

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      if (isZooming.current) deferredCamera.current = camera;
      else if (map) moveCamera(map, camera, animate);
    },
  }));

  return (
    <>
      <div ref={element} inert={still} style={FILL} />
      {map && (
        <>
          {tiles ? (
            <Streets map={map} url={tiles.url} />
          ) : (
            <BaseMap
              map={map}
              view={view}
              hub={hub}
              spots={spots}
              covered={covered}
              still={still}
            />
          )}
          <SpotMarkers map={map} view={view} spots={spots} />
          <Controls
            map={map}
            view={view}
            covered={covered}
            still={still}
            credit={tiles?.attribution}
          />
        </>
      )}
    </>
  );
}

function Streets({ map, url }: { map: LeafletMap; url: string }): ReactNode {
  // OpenStreetMap refuses a request that does not say which site it comes from.
  useLayer(
    map,
    useMemo(() => tileLayer(url, { referrerPolicy: 'origin' }), [url]),
  );
  return null;
}
