import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The newest value, for a listener that should not be added again at every render. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
