import type { Media, Picture } from '@tarima/contract';
import type { Settings } from '../settings';
import type { MediaRow } from './media.entity';
import { signedQuery } from './signature';

type AddressColumns = Pick<MediaRow, 'id' | 'published' | 'withheld'>;
export type PictureColumns = AddressColumns &
  Pick<MediaRow, 'width' | 'height' | 'thumbhash' | 'color'>;
export type MediaColumns = PictureColumns & Pick<MediaRow, 'type' | 'size_bytes' | 'duration_s'>;

export function isPublic({ published, withheld }: AddressColumns): boolean {
  return published && !withheld;
}

/** The address opens a private file too, so present a row only to those who may see it. */
function addressOf(settings: Settings, row: AddressColumns): string {
  const url = `${settings.PUBLIC_URL}/media/${row.id}`;
  return isPublic(row) ? url : `${url}?${signedQuery(settings, row.id)}`;
}

export function presentPicture(settings: Settings, row: PictureColumns): Picture {
  const { id, width, height, thumbhash, color } = row;
  return { id, url: addressOf(settings, row), width, height, thumbhash, color };
}

export function presentMedia(settings: Settings, row: MediaColumns): Media {
  const { id, type, size_bytes, duration_s, width, height } = row;
  if (type === 'image') {
    return { type, ...presentPicture(settings, row), size_bytes, duration_s: null };
  }
  const recording = { id, url: addressOf(settings, row), size_bytes, duration_s };
  return type === 'video' ? { type, ...recording, width, height } : { type, ...recording };
}
