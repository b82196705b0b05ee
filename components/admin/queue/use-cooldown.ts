import { useEffect, useState } from 'react';

/** A flag that stays true for `durationMs` after `startCooldown` is called. */
export function useCooldown(
  durationMs: number,
): [isCoolingDown: boolean, startCooldown: () => void] {
  const [isCoolingDown, setCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setCoolingDown(false), durationMs);
    return () => clearTimeout(timer);
  }, [isCoolingDown, durationMs]);
  return [isCoolingDown, () => setCoolingDown(true)];
}
