import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';

/**
 * A component whose code the web build fetches when it is first shown:
 * `onDemand(async () => (await import('./map')).Map)`.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: ReactNode = null,
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function OnDemand(props: Props) {
    return (
      <Suspense fallback={meanwhile}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
