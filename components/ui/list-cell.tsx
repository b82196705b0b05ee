import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after its cell was
 * recycled or unmounted, and FlashList throws if the event's index is then past the end of `data`.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
