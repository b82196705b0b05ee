import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const GLANCE_MS = 10_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, GLANCE_MS);
  return () => clearInterval(timer);
}

/** The present, to the minute, for what must not go stale while it is on screen. */
export function useMinute(): Date {
  const minute = useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS));
  return new Date(minute * MINUTE_MS);
}
