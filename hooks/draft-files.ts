import type { UseQueryOptions } from '@tanstack/react-query';
import { getDraftFileUri } from '@/services/draft-files';

/** Reads the URI of a stored file. The result is null for a null `fileKey` or a missing file. */
export function getDraftFileOptions(fileKey: string | null): UseQueryOptions<string | null> {
  return {
    queryKey: ['draft-file', fileKey],
    queryFn: () => (fileKey === null ? null : getDraftFileUri(fileKey)),
    networkMode: 'always',
    staleTime: Infinity,
  };
}
