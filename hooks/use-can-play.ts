import { useOnline } from './use-online';

/** False for a file on the server while offline, and for one whose signed URL was not stored. */
export function useCanPlay(url: string): boolean {
  const isOnline = useOnline();
  return url !== '' && (isOnline || !url.startsWith('http'));
}
