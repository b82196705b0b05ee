import type { Acknowledgement, ClientEvents, ServerEvents } from '@tarima/contract';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';

export type ClientSocket = Socket<ServerEvents, ClientEvents>;

/** One device's socket. It rejects with the server's refusal, and by default never reconnects. */
export function connectSocket(
  url: string,
  token: string,
  options: Partial<ManagerOptions> = {},
): Promise<ClientSocket> {
  const socket: ClientSocket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    // A server that cannot admit a socket for the moment closes it without an error packet.
    // After an error packet the client forces the close, and only then emits `connect_error`.
    socket.io.once('close', (reason) => {
      if (!options.reconnection && reason !== 'forced close') reject(new Error(reason));
    });
  });
}

/** The answer to an event, or a rejection with the refusal's `code`, `message` and `fields`. */
export async function accepted<Answer extends object>(
  pending: Promise<Acknowledgement<Answer>>,
): Promise<Answer> {
  const answer = await pending;
  if ('error' in answer) throw Object.assign(new Error(), answer.error);
  return answer;
}
