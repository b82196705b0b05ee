import { File } from 'expo-file-system';
import type { LocalFile } from './media';

/** React Native's FormData takes this description in place of a Blob, and reads the file itself. */
export async function createFilePart({ uri, mimeType }: LocalFile): Promise<Blob> {
  // The system may purge the cache directory, and iOS moves it when the app is updated. React Native
  // reports a missing file as a network error, which callers would retry indefinitely.
  if (!new File(uri).exists) throw new Error(`No file exists at uri ${uri}`);
  return { uri, type: mimeType, name: 'upload' } as unknown as Blob;
}
