import { keepPreviousData } from '@tanstack/react-query';
import { useOnline } from './use-online';

/**
 * The `placeholderData` of a filtered list: the previous results stay while the next ones load.
 * Offline, no response would replace them, and they would pass for those of the new filters.
 */
export function usePlaceholderData(): typeof keepPreviousData | undefined {
  return useOnline() ? keepPreviousData : undefined;
}
