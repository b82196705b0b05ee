import type { Layer, Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';

/** Keeps a layer on the map for as long as its component is there. */
export function useLayer(map: LeafletMap, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}
