import { createAdapter } from '@socket.io/postgres-adapter';
import type { ClientEvents, ServerEvents } from '@tarima/contract';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { admit, type Caller } from '../accounts/caller';
import type { Log } from '../log';
import { toRefusal } from '../to-refusal';

export type Live = Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

const FRAME_LIMIT_BYTES = 32 * 1024;

/** Every device of a user, on every server: `live.to(userRoom(id)).emit(…)`. */
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createLive(pool: Pool, log: Log): Live {
  const live: Live = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: FRAME_LIMIT_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.warn({ err }, 'events are not reaching other servers'),
    }),
  });

  live.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    admit(pool, 'member', { token: typeof token === 'string' ? token : undefined }).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const refusal = toRefusal(error, log);
        next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
      },
    );
  });
  live.on('connection', (socket) => {
    void socket.join([userRoom(socket.data.user_id), sessionRoom(socket.data.session_id)]);
  });
  return live;
}
