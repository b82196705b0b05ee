import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useOnline } from './use-online';

interface ChunkState<Exports> {
  /** Null until the module has loaded. */
  exports: Exports | null;
  hasFailed: boolean;
  load: () => void;
}

/** A dynamically imported module. A browser downloads it, which can fail; a phone only evaluates it. */
export type Chunk<Exports> = StoreApi<ChunkState<Exports>>;

export function createChunk<Exports>(importModule: () => Promise<Exports>): Chunk<Exports> {
  return createStore<ChunkState<Exports>>((set, get) => ({
    exports: null,
    hasFailed: false,
    load() {
      if (get().exports) return;
      set({ hasFailed: false });
      importModule().then(
        (loadedModule) => set({ exports: loadedModule }),
        () => set({ hasFailed: true }),
      );
    },
  }));
}

/** Loads `chunk` after the first render, and retries a failed load when connectivity changes. */
export function useChunk<Exports>(chunk: Chunk<Exports>): ChunkState<Exports> {
  const isOnline = useOnline();
  useEffect(() => chunk.getState().load(), [chunk, isOnline]);
  return useStore(chunk);
}
