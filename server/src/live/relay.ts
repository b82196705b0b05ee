import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { createPool } from '../database/connect';
import type { Log } from '../log';
import type { Settings } from '../settings';

interface Relay {
  /** Resolves once this server hears what any server sends. */
  listening(): Promise<void>;
  /** Call it after the Socket.IO server has closed. */
  close(): Promise<void>;
}

/** One listens and the rest publish, so that events never wait behind requests. */
const CONNECTIONS = 3;
/** NOTIFY takes less than 8,000 bytes, and the adapter's default lets exactly 8,000 through. */
const NOTIFY_LIMIT_BYTES = 7999;
const PROBE_INTERVAL_MS = 100;

/** The adapter replaces a cut connection without giving it back, which would drain the pool. */
function reclaimCutConnections(pool: Pool): void {
  const lent = new Set<PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (lent.has(client)) client.release(true);
    });
  });
}

/**
 * Carries events between servers through PostgreSQL. Whatever is sent while this server's
 * connection is cut never arrives, so a cut closes its sockets: their clients connect again, are
 * admitted again and catch up.
 */
export function relayEvents(io: Server, settings: Settings, log: Log): Relay {
  const pool = createPool({ ...settings, DATABASE_POOL_SIZE: CONNECTIONS }, log);
  let listener: PoolClient | undefined;

  // The adapter does not say when it listens, but a server also hears what it sends itself.
  async function probe(): Promise<void> {
    while (!listener && !pool.ending) {
      if (pool.waitingCount === 0) io.serverSideEmit('probe');
      await sleep(PROBE_INTERVAL_MS);
    }
  }

  reclaimCutConnections(pool);
  pool.on('connect', (client) => {
    client.once('notification', () => (listener = client));
    client.once('end', () => {
      if (client !== listener) return;
      listener = undefined;
      heard = probe();
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    });
  });
  io.adapter(
    createAdapter(pool, {
      payloadThreshold: NOTIFY_LIMIT_BYTES,
      errorHandler: (err) => {
        if (listener) log.warn({ err }, 'an event did not cross between servers');
      },
    }),
  );

  let heard = probe();
  return { listening: () => heard, close: () => pool.end() };
}
