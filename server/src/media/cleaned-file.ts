import { brokenMediaLimit, type PictureSize } from '@tarima/contract';
import { Refusal } from '../refusal';
import type { MediaRow } from './media.entity';

/** An upload that was measured and written anew, without its metadata, beside the original. */
export interface CleanedFile {
  readonly facts: Pick<MediaRow, 'type' | 'content_type' | 'size_bytes'> &
    Partial<Pick<MediaRow, 'duration_s' | 'width' | 'height' | 'thumbhash' | 'color'>>;
  /** Video and audio have only the full size. */
  readonly sizes: readonly { readonly size: PictureSize; readonly path: string }[];
}

export function enforceLimits(measures: Parameters<typeof brokenMediaLimit>[0]): void {
  const code = brokenMediaLimit(measures);
  if (code) throw new Refusal(code);
}
