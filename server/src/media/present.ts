import type { Media, Picture } from '@tarima/contract';
import { jsonOf } from '../database/json';
import type { Settings } from '../settings';
import type { MediaRow } from './media.entity';
import { signedQuery } from './signature';

const ADDRESS_COLUMNS = ['id', 'published', 'withheld'] as const;
const PICTURE_COLUMNS = [...ADDRESS_COLUMNS, 'width', 'height', 'thumbhash', 'color'] as const;
const MEDIA_COLUMNS = [...PICTURE_COLUMNS, 'type', 'size_bytes', 'duration_s'] as const;

type AddressColumns = Pick<MediaRow, (typeof ADDRESS_COLUMNS)[number]>;
export type PictureColumns = Pick<MediaRow, (typeof PICTURE_COLUMNS)[number]>;
export type MediaColumns = Pick<MediaRow, (typeof MEDIA_COLUMNS)[number]>;

/** SQL for the `MediaColumns` of the media row that a query calls `alias`. */
export function mediaJson(alias: string): string {
  return jsonOf(alias, MEDIA_COLUMNS);
}

/** SQL for the `PictureColumns` of the picture whose id is in `idColumn`, or for null. */
export function pictureJson(idColumn: string): string {
  return `(SELECT ${jsonOf('picture', PICTURE_COLUMNS)} FROM media picture WHERE picture.id = ${idColumn})`;
}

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
