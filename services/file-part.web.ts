import type { LocalFile } from './media';

export async function filePart({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}
