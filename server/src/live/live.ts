import { SOCKET_LIMITS, type ClientEvents, type ServerEvents } from '@tarima/contract';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { admit, type Caller } from '../accounts/caller';
import type { Limits } from '../limits/limits';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { toRefusal } from '../to-refusal';
import { relayEvents } from './relay';

export type Live = Server<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Caller>;

/** Every device of a user, on every server: `live.to(userRoom(id)).emit(…)`. */
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

interface LiveParts {
  readonly settings: Settings;
  readonly pool: Pool;
  readonly limits: Limits;
  readonly log: Log;
}

interface OpenLive {
  readonly live: Live;
  /** Closes the sockets, and the HTTP server that they are attached to. */
  closeLive(): Promise<void>;
}

function tokenOf(socket: LiveSocket): string | undefined {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === 'string' ? token : undefined;
}

export async function openLive({ settings, pool, limits, log }: LiveParts): Promise<OpenLive> {
  const live: Live = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.frameBytes,
  });
  const relay = relayEvents(live, settings, log);

  live.use(async (socket, next) => {
    try {
      socket.data = await admit(pool, 'member', { token: tokenOf(socket) });
      await limits.spend('socket_connection', socket.data.user_id);
      await relay.listening();
      next();
    } catch (error) {
      const refusal = toRefusal(error, log);
      // A client gives up after a refusal, but tries again after a closed connection.
      if (refusal.status >= 429) socket.conn.close();
      else next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });
  live.on('connection', (socket) => {
    void socket.join([userRoom(socket.data.user_id), sessionRoom(socket.data.session_id)]);
  });

  await relay.listening();
  return {
    live,
    async closeLive() {
      await live.close();
      await relay.close();
    },
  };
}
