import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Loopback and a free port, unless told otherwise. */
export interface ListenOptions {
  readonly host?: string;
  readonly port?: number;
}

export interface Listener {
  readonly url: string;
  stop(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  { host = '127.0.0.1', port = 0 }: ListenOptions,
): Promise<Listener> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
