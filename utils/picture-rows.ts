import type { Picture } from '@tarima/contract';

/** Beyond these aspect ratios a picture is cropped, so that one post cannot fill the feed. */
const RATIO_LIMITS = { abridged: { min: 0.8, max: 2 }, expanded: { min: 0.5, max: 3 } };

/** Keeps a row of pictures, a poster or a video within the height of a wide window. */
export const MAX_MEDIA_HEIGHT = 520;

interface PictureRow {
  aspectRatio: number;
  cells: { picture: Picture; index: number; widthShare: number }[];
}

export function getAspectRatio(
  { width, height }: Pick<Picture, 'width' | 'height'>,
  expanded: boolean,
): number {
  const { min, max } = RATIO_LIMITS[expanded ? 'expanded' : 'abridged'];
  // A picker may report no dimensions for a video.
  if (height === 0) return 1;
  return Math.min(max, Math.max(min, width / height));
}

/** Rows of two pictures of equal height. With an odd count, the first has a row to itself. */
export function buildPictureRows(pictures: readonly Picture[], expanded: boolean): PictureRow[] {
  const rows: PictureRow[] = [];
  let start = 0;
  while (start < pictures.length) {
    const length = (pictures.length - start) % 2 === 1 ? 1 : 2;
    const row = pictures.slice(start, start + length);
    const aspectRatio = row.reduce((sum, picture) => sum + getAspectRatio(picture, expanded), 0);
    const cells = row.map((picture, offset) => ({
      picture,
      index: start + offset,
      widthShare: getAspectRatio(picture, expanded) / aspectRatio,
    }));
    rows.push({ aspectRatio, cells });
    start += length;
  }
  return rows;
}
