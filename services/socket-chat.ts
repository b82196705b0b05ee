import {
  apiErrorSchema,
  type Acknowledgement,
  type ClientEvents,
  type Message,
  type ServerEvents,
} from '@tarima/contract';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from './api-error';
import type { ChatListeners, ChatService } from './chat';

type ChatSocket = Socket<ServerEvents, ClientEvents>;

const ACK_TIMEOUT_MS = 15_000;
const BACKOFF = { reconnectionDelay: 500, reconnectionDelayMax: 30_000 };

function openSocket(serverUrl: string, token: string, listeners: ChatListeners): ChatSocket {
  const { connect, refused, ...serverListeners } = listeners;
  const socket: ChatSocket = io(serverUrl, {
    ...BACKOFF,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });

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
  return socket;
}

export function createSocketChat(serverUrl: string): ChatService {
  let socket: ChatSocket | null = null;

  async function sendRequest<Answer extends object>(
    emit: (current: ChatSocket) => Promise<Acknowledgement<Answer>>,
  ): Promise<Answer> {
    if (!socket) throw new ApiError('unreachable');
    const answer = await emit(socket).catch(() => {
      throw new ApiError('unreachable');
    });
    if ('error' in answer) throw new ApiError(answer.error.code, answer.error.fields);
    return answer;
  }

  return {
    connect(token, listeners) {
      socket = openSocket(serverUrl, token, listeners);
    },
    reconnect() {
      if (socket?.disconnected) socket.disconnect().connect();
    },
    disconnect() {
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
