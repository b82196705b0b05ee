import { pipeline } from 'node:stream/promises';
import type { Routes } from '@tarima/contract';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Call } from '../http/handler';
import { found, Refusal } from '../refusal';
import type { ByteRange, StoredBytes } from '../storage/storage';
import { blameStorage } from './failures';
import type { MediaRow } from './media.entity';
import { isPublic } from './present';
import { getRemainingSeconds } from './signature';
import { storageKey } from './storage-key';

/** Files never change, but a post can be removed: caches must ask again after this long. */
const PUBLIC_CACHE_SECONDS = 300;
/** What `request.range` answers when no asked byte is in the file. */
const UNSATISFIABLE = -1;

// A screen asks for dozens of pictures, so this is a prepared statement.
const FILE_BY_ID = `
  SELECT id, file_id, type, content_type, size_bytes, published, withheld FROM media WHERE id = $1`;
type FileColumns = Pick<
  MediaRow,
  'id' | 'file_id' | 'type' | 'content_type' | 'size_bytes' | 'published' | 'withheld'
>;

/** HTTP lets a server answer with the whole file, as we do for several ranges or a malformed one. */
function askedRange(request: Request, response: Response, total: number): ByteRange | undefined {
  const ranges = request.range(total, { combine: true });
  if (ranges === UNSATISFIABLE) {
    response.setHeader('Content-Range', `bytes */${total}`);
    throw new Refusal('bad_range');
  }
  const isOneRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isOneRange ? ranges[0] : undefined;
}

async function sendBytes({ stream }: StoredBytes, response: Response): Promise<void> {
  if (response.req.method === 'HEAD') {
    stream.destroy();
    response.end();
    return;
  }
  await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
    // Players hang up whenever they seek or have buffered enough.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export async function serveFile(
  { pool, settings, storage, log }: Context,
  { params, query, request, response }: Call<Routes['getMediaFile']>,
): Promise<void> {
  const file = found((await prepared<FileColumns>(pool, FILE_BY_ID, [params.id]))[0]);
  const seconds = isPublic(file)
    ? PUBLIC_CACHE_SECONDS
    : getRemainingSeconds(settings, file.id, query);
  if (seconds === 0) throw new Refusal('not_found');

  const size = file.type === 'image' ? query.size : 'full';
  const audience = isPublic(file) ? 'public' : 'private';
  response.setHeader('Cache-Control', `${audience}, max-age=${seconds}, no-transform`);
  response.setHeader('ETag', `"${file.id}.${size}"`);
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const range = size === 'full' ? askedRange(request, response, file.size_bytes) : undefined;
  const key = storageKey(file.file_id, size);
  const bytes = found(await storage.read(key, range).catch(blameStorage(log)));
  response.setHeader('Content-Type', file.content_type);
  response.setHeader('Content-Length', bytes.length);
  if (size === 'full') response.setHeader('Accept-Ranges', 'bytes');
  if (range) {
    response.status(206);
    response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.size_bytes}`);
  }
  await sendBytes(bytes, response);
}
