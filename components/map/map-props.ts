import type { Bounds, Position, ProfileType, SearchMarker } from '@tarima/contract';
import type { ReactNode, Ref } from 'react';
import type { Camera, Covered, MapView, Size } from '@/utils/map-view';

export interface Pin {
  position: Position;
  type: ProfileType;
  /** Lets the pin be dragged, or placed with a tap. */
  onMove?: (position: Position) => void;
}

export interface MapProps {
  /** The map fits these whenever they change. Without them it starts at the pin and stays put. */
  frame?: readonly Position[];
  covered?: Covered;
  /** Only a picture, which touches pass through. */
  still?: boolean;
  pin?: Pin;
  markers?: readonly SearchMarker[];
  chosen?: SearchMarker | null;
  /** With null after a tap beside the markers. */
  onChoose?: (marker: SearchMarker | null) => void;
  /** The searcher's position. */
  origin?: Position | null;
  /** Gets the visible bounds after the member moves the map, and null when it returns to `frame`. */
  onMove?: (bounds: Bounds | null) => void;
}

/** Anything that is drawn at a position. */
export interface Spot extends Size {
  id: string;
  position: Position;
  /** How far below the drawing's top the position lies. Sideways it is in the middle. */
  anchor: number;
  drawing: ReactNode;
  /** For screen readers. Without it the spot is decoration. */
  label?: string;
  /** Higher ones are drawn over lower ones. */
  level: number;
  onPress?: () => void;
  onDrop?: (position: Position) => void;
}

export interface SurfaceHandle {
  moveTo: (camera: Camera) => void;
}

/** What a platform's own map is asked to do. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  /** Where the map starts and, later, where it last came to rest. */
  view: MapView;
  covered: Covered;
  still: boolean;
  spots: readonly Spot[];
  /** What distances are measured from, on a map without streets. */
  hub: Position | null;
  onRest: (camera: Camera) => void;
  onPress: (position: Position) => void;
}
