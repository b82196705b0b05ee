import type { PictureSize } from '@tarima/contract';

export function storageKey(fileId: string, size: PictureSize): string {
  return `${fileId}.${size}`;
}
