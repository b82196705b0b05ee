import type { Message, NewMessage, Reading, ServerEvents } from '@tarima/contract';

export interface ChatListeners extends ServerEvents {
  /** Fires on every reconnection too. Events sent while disconnected are not replayed. */
  connect: () => void;
  /** The server refused the handshake: the token is revoked, or the account is suspended. */
  refused: (error: Error) => void;
}

/** The live connection to the server. Requests reject with an `ApiError`. */
export interface ChatService {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(token: string, listeners: ChatListeners): void;
  /** Reconnects without waiting for the backoff delay. Does nothing while connected. */
  reconnect(): void;
  disconnect(): void;
  /** Resolves once the message is stored. Repeating a `client_id` returns the first message. */
  sendMessage(message: NewMessage): Promise<Message>;
  markRead(reading: Reading): Promise<void>;
}
