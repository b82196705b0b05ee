import {
  apiErrorSchema,
  type Acknowledgement,
  type ClientEvents,
  type Message,
  type ServerEvents,
} from '@tarima/contract';
import type { Socket } from 'socket.io-client';
import { loadWithRetry } from '@/utils/load-with-retry';
import { ApiError } from './api-error';
import type { ChatListeners, ChatService } from './chat';

type ChatSocket = Socket<ServerEvents, ClientEvents>;

const ACK_TIMEOUT_MS = 15_000;
const BACKOFF = { reconnectionDelay: 500, reconnectionDelayMax: 30_000 };

function addListeners(socket: ChatSocket, listeners: ChatListeners): void {
  const { connect, refused, ...serverListeners } = listeners;
  for (const event of Object.keys(serverListeners) as (keyof ServerEvents)[]) {
    socket.on(event, serverListeners[event]);
  }
  socket.on('connect', connect);
  socket.on('connect_error', (error) => {
    const refusal = 'data' in error && apiErrorSchema.safeParse(error.data).data;
    if (refusal) refused(new ApiError(refusal.code));
  });
  socket.on('disconnect', (reason) => {
    // Socket.IO does not retry after this reason. The next handshake tells if the token is revoked.
    if (reason === 'io server disconnect') socket.connect();
  });
}

export function createSocketChat(serverUrl: string): ChatService {
  let socket: ChatSocket | null = null;
  /** Resolves once the client library has loaded and `socket` is set, or after `disconnect`. */
  let opening: Promise<void> | undefined;
  let openingController: AbortController | undefined;

  async function sendRequest<Answer extends object>(
    emit: (current: ChatSocket) => Promise<Acknowledgement<Answer>>,
  ): Promise<Answer> {
    await opening;
    if (!socket) throw new ApiError('unreachable');
    const answer = await emit(socket).catch(() => {
      throw new ApiError('unreachable');
    });
    if ('error' in answer) throw new ApiError(answer.error.code, answer.error.fields);
    return answer;
  }

  return {
    connect(token, listeners) {
      openingController = new AbortController();
      opening = loadWithRetry(
        () => import('socket.io-client'),
        ({ io }) => {
          socket = io(serverUrl, {
            ...BACKOFF,
            auth: { token },
            transports: ['websocket'],
            forceNew: true,
          });
          addListeners(socket, listeners);
        },
        openingController.signal,
      );
    },
    reconnect() {
      if (socket?.disconnected) socket.disconnect().connect();
    },
    disconnect() {
      openingController?.abort();
      socket?.disconnect();
      socket = null;
    },
    async sendMessage(input) {
      const answer = await sendRequest<{ message: Message }>((current) =>
        current.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', input),
      );
      return answer.message;
    },
    async markRead(reading) {
      await sendRequest((current) =>
        current.timeout(ACK_TIMEOUT_MS).emitWithAck('message:read', reading),
      );
    },
  };
}
