import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * The record that an editor starts from, taken once after any refetch: a stale copy would undo
 * edits made on another device, and later changes to the cache must not reset the form.
 */
export function useFreshSnapshot<Data extends { id: string }>({
  data,
  isFetching,
}: UseQueryResult<Data>): Data | undefined {
  const [snapshot, setSnapshot] = useState<Data>();
  if (data && data.id !== snapshot?.id && !isFetching) setSnapshot(data);
  return snapshot;
}
