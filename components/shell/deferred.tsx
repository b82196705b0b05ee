import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, onDemand, Screen, ScreenScroll, Spinner } from '@/components/ui';
import { createChunk, useChunk } from '@/hooks/use-chunk';
import { closePostOverlay, usePostOverlay } from '@/store/post-overlay';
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

/** Mounted at the root, so it also prefetches the deferred screens, which then open offline. */
export function DeferredToasts(): ReactNode {
  const { exports: deferred } = useChunk(deferredChunk);
  return deferred && <deferred.Toasts />;
}

/** Each overlay reads its state from a store, so one opened during the load appears after it. */
export function DeferredOverlays(): ReactNode {
  const { t } = useTranslation();
  const { exports: deferred, hasFailed, load } = useChunk(deferredChunk);
  // The other overlays are opened only by deferred code.
  const isPostOverlayOpen = usePostOverlay(({ name }) => name !== null);

  if (!deferred) {
    return (
      <Dialog
        overlay={{ isOpen: hasFailed && isPostOverlayOpen, close: closePostOverlay }}
        title={t('states.failed')}
        message={t('failures.unreachable')}
        confirm={{ label: t('common.retry'), onPress: load }}
      />
    );
  }
  return (
    <>
      <deferred.PostOverlays />
      <deferred.ReasonSheet />
    </>
  );
}
