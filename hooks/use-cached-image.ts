import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

/** The file that the device's image cache holds under `cacheKey`, if any. A browser has none. */
export function useCachedImage(cacheKey: string | null): { uri: string } | null {
  const [entry, setEntry] = useState<{ cacheKey: string; path: string }>();
  useEffect(() => {
    if (cacheKey === null) return;
    void Image.getCachePathAsync(cacheKey).then((path) => path && setEntry({ cacheKey, path }));
  }, [cacheKey]);
  return entry?.cacheKey === cacheKey ? { uri: `file://${entry.path}` } : null;
}
