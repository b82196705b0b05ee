import { wrapBounds } from '@tarima/contract';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useLatest } from '@/hooks/use-latest';
import {
  cameraFraming,
  edgesOf,
  isInSight,
  isShowing,
  type Camera,
  type MapView,
  type Size,
} from '@/utils/map-view';
import type { MapProps, SurfaceHandle } from './map-props';

interface MapCamera {
  view: MapView;
  surface: RefObject<SurfaceHandle | null>;
  onRest: (camera: Camera) => void;
  /** Set while the member has moved the map away from its frame. */
  returnToFrame?: () => void;
}

/** Fits the frame, keeps the pin or the chosen marker in sight, and reports the member's moves. */
export function useCamera(
  { frame, covered, pin, chosen, onMove }: MapProps,
  size: Size,
  pinZoom: number,
): MapCamera {
  const room = { ...size, ...covered };
  const [camera, setCamera] = useState(() =>
    pin && !frame ? cameraFraming([pin.position], room, pinZoom) : cameraFraming(frame ?? [], room),
  );
  const view = { ...camera, ...size };
  const surface = useRef<SurfaceHandle>(null);
  /** Where the map was last sent, until the member moves it. */
  const sentTo = useRef<Camera | null>(camera);
  const [isMoved, setMoved] = useState(false);
  const focus = pin?.position ?? chosen;

  function send(target: Camera): void {
    sentTo.current = target;
    if (!isShowing(view, target)) surface.current?.moveTo(target);
  }

  function fitFrame(): void {
    if (!frame?.length) return;
    setMoved(false);
    onMove?.(null);
    send(cameraFraming(frame, room));
  }

  const latestFitFrame = useLatest(fitFrame);
  const frameKey = frame?.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
  useEffect(() => latestFitFrame.current(), [latestFitFrame, frameKey]);

  const keepVisible = useLatest(() => {
    if (!focus && !isMoved) fitFrame();
    if (focus && !isInSight(view, focus, covered)) send(cameraFraming([focus], room, view.zoom));
  });
  useEffect(() => keepVisible.current(), [keepVisible, focus?.lat, focus?.lng, covered?.bottom]);

  function onRest(rested: Camera): void {
    setCamera(rested);
    const shown = { ...rested, ...size };
    if (sentTo.current && isShowing(shown, sentTo.current)) return;
    sentTo.current = null;
    setMoved(true);
    onMove?.(wrapBounds(edgesOf(shown)));
  }

  return { view, surface, onRest, returnToFrame: isMoved && frame?.length ? fitFrame : undefined };
}
