import { promisify } from 'node:util';
import { MEDIA_LIMITS } from '@tarima/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { requireConnection } from '../http/require-connection';
import { Refusal } from '../refusal';
import { blameUpload } from './failures';

export interface ReceivedFile {
  readonly path: string;
  readonly size: number;
}

/** The largest file, and room for the form around it. */
const BODY_BYTES = MEDIA_LIMITS.video.bytes + 64 * 1024;
const LIMITS = {
  fileSize: BODY_BYTES,
  files: 1,
  fields: 8,
  fieldSize: 1024,
  fieldNestingDepth: 0,
  parts: 10,
};

/** Streams the request's `file` part into `directory`. */
export async function receiveFile(
  request: Request,
  response: Response,
  directory: string,
): Promise<ReceivedFile> {
  if (Number(request.get('Content-Length')) > BODY_BYTES) throw new Refusal('file_too_large');

  requireConnection(request);
  const readForm = promisify(multer({ dest: directory, limits: LIMITS }).single('file'));
  await readForm(request, response).catch((error: unknown) => {
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    blameUpload(isTooLarge ? 'file_too_large' : 'malformed')(error);
  });
  if (!request.file) throw Refusal.ofField('file', 'required');
  return request.file;
}
