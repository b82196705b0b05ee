import { useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { onDemand, Screen, ScreenScroll, Spinner } from '@/components/ui';
import { createChunk, useChunk } from '@/hooks/use-chunk';
import type * as deferredExports from './deferred-exports';

type DeferredExports = typeof deferredExports;
type DeferredScreen<Name extends keyof DeferredExports> = ComponentType<
  ComponentProps<DeferredExports[Name]> & object
>;

const deferredChunk = createChunk<DeferredExports>(() => import('./deferred-exports'));

const LOADING_SCREEN = (
  <Screen>
    <ScreenScroll centered>
      <Spinner />
    </ScreenScroll>
  </Screen>
);

/** The screen that ./deferred-exports exports as `name`. */
export function deferScreen<Name extends keyof DeferredExports>(name: Name): DeferredScreen<Name> {
  return onDemand(
    deferredChunk,
    (screens) => screens[name] as DeferredScreen<Name>,
    LOADING_SCREEN,
  );
}

/**
 * Mounting this prefetches every deferred screen, so that they open offline in a browser. Each
 * overlay reads its state from a store, so one that is opened during the load appears after it.
 */
export function DeferredOverlays(): ReactNode {
  const { t } = useTranslation();
  const { exports: overlays, hasFailed, load } = useChunk(deferredChunk);
  useEffect(() => {
    if (!hasFailed) return;
    const toastId = toast.error(t('failures.unreachable'), {
      duration: Infinity,
      action: { label: t('common.retry'), onClick: load },
    });
    return () => void toast.dismiss(toastId);
  }, [hasFailed, load, t]);

  if (!overlays) return null;
  return (
    <>
      <overlays.PostOverlays />
      <overlays.ReportSheet />
      <overlays.ReasonSheet />
    </>
  );
}
