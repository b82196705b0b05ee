import type { LocalFile } from './media';

export async function createFilePart({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}
