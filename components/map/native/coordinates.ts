import type { Position } from '@tarima/contract';
import type { LatLng, Region } from 'react-native-maps';
import { edgesOf, TILE_SIZE, type Camera, type MapView } from '@/utils/map-view';

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

export function toRegion(view: MapView): Region {
  const [west, south, east, north] = edgesOf(view);
  return {
    ...toLatLng(view.centre),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

export function toCamera(region: Region, width: number): Camera {
  // Google's map gives a negative span across the antimeridian.
  const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { centre: toPosition(region), zoom: Math.log2((360 * width) / (span * TILE_SIZE)) };
}
