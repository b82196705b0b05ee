import { useState } from 'react';
import { useOverlay, type Overlay } from './use-overlay';

interface ItemOverlay<Item> extends Omit<Overlay, 'open'> {
  /** The item that it was last opened for, kept during the exit animation. */
  readonly item: Item | undefined;
  readonly open: (item: Item) => void;
}

/** The state of one sheet or dialog that all rows of a list share. */
export function useItemOverlay<Item>(): ItemOverlay<Item> {
  const overlay = useOverlay();
  const [item, setItem] = useState<Item>();
  return {
    ...overlay,
    item,
    open(nextItem) {
      setItem(nextItem);
      overlay.open();
    },
  };
}
