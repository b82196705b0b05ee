import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Position } from '@tarima/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { FIX_LASTS_MS, type Obstacle, type Whereabouts } from '@/services/location';
import { toast } from '@/store/toasts';

/** Never kept offline: the position lives in memory alone. */
const WHEREABOUTS_KEY = ['whereabouts'] as const;

/** How long a list waits for a first fix before it goes by city instead. */
const PATIENCE_MS = 1500;

function needsSettings(obstacle: Obstacle | undefined): obstacle is 'blocked' | 'off' {
  return obstacle === 'blocked' || obstacle === 'off';
}

interface Locator {
  locate: () => void;
  isLocating: boolean;
}

/** Asks for the position once, at a press, and says why when none comes. */
export function useLocate(onFound?: (position: Position) => void, precise = true): Locator {
  const { t } = useTranslation();
  const { location } = useServices();
  const client = useQueryClient();

  function explain(obstacle: Obstacle): void {
    const { openSettings } = location;
    if (!needsSettings(obstacle)) toast.error(t(`location.${obstacle}`));
    else if (!openSettings) toast.error(t('location.allowInBrowser'));
    else {
      const action = { label: t('controls.openSettings'), onClick: () => openSettings(obstacle) };
      toast.error(t(`location.${obstacle}`), { action });
    }
  }

  const asking = useMutation({
    mutationFn: () => location.locate({ ask: true, precise }),
    onSuccess(found) {
      client.setQueryData(WHEREABOUTS_KEY, found);
      if (found.position) onFound?.(found.position);
      else explain(found.obstacle);
    },
  });
  return { locate: () => asking.mutate(), isLocating: asking.isPending };
}

export interface DevicePosition {
  position: Position | undefined;
  obstacle: Obstacle | undefined;
  isLocating: boolean;
  /** False for the first moment, so that a list is not shown in one order and then in another. */
  isSettled: boolean;
  /** Whether `enable` opens the system's settings, since asking would do nothing. */
  leadsToSettings: boolean;
  enable: () => void;
}

/** Where the device is, if the member has allowed that. It asks them nothing until `enable`. */
export function usePosition(): DevicePosition {
  const { location } = useServices();
  const asking = useLocate(undefined, false);
  const { data, isPending } = useQuery<Whereabouts>({
    queryKey: WHEREABOUTS_KEY,
    queryFn: () => location.locate(),
    networkMode: 'always',
    // Without a position, look again whenever the app comes back, perhaps from the settings.
    staleTime: ({ state }) => (state.data?.position ? FIX_LASTS_MS : 0),
  });
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  const { openSettings } = location;
  const obstacle = data?.obstacle;
  const leadsToSettings = openSettings !== undefined && needsSettings(obstacle);
  return {
    position: data?.position,
    obstacle,
    isLocating: isPending || asking.isLocating,
    isSettled: !isPending || hasWaited,
    leadsToSettings,
    enable: leadsToSettings ? () => openSettings(obstacle) : asking.locate,
  };
}
