import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** The preferred port if nothing listens on it, or else any free one. */
export async function freePort(preferred = 0, host = '127.0.0.1'): Promise<number> {
  const probe = createServer().listen(preferred, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (preferred === 0) throw error;
    return freePort(0, host);
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
