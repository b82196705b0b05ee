import type { LocalFile } from './media';

/** React Native's FormData takes this description in place of a Blob, and streams the file itself. */
export function filePart({ uri, mimeType }: LocalFile): Promise<Blob> {
  return Promise.resolve({ uri, type: mimeType, name: 'upload' } as unknown as Blob);
}
