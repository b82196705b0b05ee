import { stat } from 'node:fs/promises';
import { MEDIA_LIMITS, PICTURE_EDGES, PICTURE_SIZES, type PictureSize } from '@tarima/contract';
import PQueue from 'p-queue';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal } from '../refusal';
import type { CleanedFile } from './cleaned-file';
import { dominantColor } from './dominant-color';

const JPEG_QUALITY = 82;
/** The most that ThumbHash takes. */
const THUMBNAIL_EDGE = 100;

// Each upload is read once, so a cache would only hold on to memory and to deleted files.
sharp.cache(false);

/** An interlaced picture is decoded whole, which for the largest takes hundreds of megabytes. */
const interlaced = new PQueue({ concurrency: 1 });

function shrink(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes once, to bare upright pixels, and gives a way to start from them again and again. */
async function decode(path: string): Promise<() => Sharp> {
  const { width, height, isProgressive } = await sharp(path, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MEDIA_LIMITS.image.pixels) throw new Refusal('too_many_pixels');

  // Some phones write JPEGs that raise harmless warnings.
  const upright = sharp(path, { failOn: 'error' }).autoOrient().flatten({ background: 'white' });
  const read = (): Promise<{ data: Buffer; info: OutputInfo }> =>
    shrink(upright, PICTURE_EDGES.full).raw().toBuffer({ resolveWithObject: true });
  const { data, info } = await (isProgressive ? interlaced.add(read) : read());
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return () => sharp(data, { raw });
}

async function placeholderOf(image: Sharp): Promise<{ thumbhash: string; color: string }> {
  const { data, info } = await shrink(image, THUMBNAIL_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    thumbhash: Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64'),
    color: dominantColor(data),
  };
}

export async function cleanImage(original: string): Promise<CleanedFile> {
  const pixels = await decode(original);
  const { width, height } = await pixels().metadata();
  const longEdge = Math.max(width, height);
  const pathAt = (edge: number): string => `${original}.${edge}`;
  // A small picture is the same in several sizes, and is encoded once for them.
  const edgeOf = (size: PictureSize): number => Math.min(PICTURE_EDGES[size], longEdge);
  const edges = new Set(PICTURE_SIZES.map(edgeOf));
  const [placeholder] = await Promise.all([
    placeholderOf(pixels()),
    ...[...edges].map((edge) =>
      shrink(pixels(), edge).jpeg({ quality: JPEG_QUALITY }).toFile(pathAt(edge)),
    ),
  ]);
  const { size: size_bytes } = await stat(pathAt(longEdge));
  return {
    facts: { type: 'image', content_type: 'image/jpeg', size_bytes, width, height, ...placeholder },
    sizes: PICTURE_SIZES.map((size) => ({ size, path: pathAt(edgeOf(size)) })),
  };
}
