import type { Request } from 'express';
import { Refusal } from '../refusal';

/**
 * Call it just before reading a body. The client may have disconnected while the request was being
 * admitted: Express's parsers then report an empty body, and multer waits forever.
 */
export function requireConnection(request: Request): void {
  if (!request.socket.readable) throw new Refusal('malformed');
}
