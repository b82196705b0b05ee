import type { BlockChange, Message, NewMessage, Reading, ReadReceipt } from './chat';
import type { ApiErrorBody } from './core';
import type { AppNotification } from './notifications';

/** A larger frame closes the socket. Past so many unanswered events, more are refused. */
export const SOCKET_LIMITS = { frameBytes: 32 * 1024, unanswered: 1000 } as const;

/**
 * What the server sends, to every device of the users concerned. Nothing is kept for a socket that
 * is away, so a client reads over HTTP again after each `connect`. A refused handshake gives a
 * `connect_error` whose `data` is the error: `signed_out` or `suspended`.
 */
export interface ServerEvents {
  /** The account's status or role changed: read `GET /me` again. */
  'account:changed': () => void;
  /** To the sender's devices too. Order is by `seq`, not by arrival: see `mergeMessages`. */
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  /** A block was made or lifted. */
  'conversation:blocked': (change: BlockChange) => void;
  /** A notification was made, or an unread one has grown. For a message, only `message:new` is sent. */
  'notification:new': (notice: Pick<AppNotification, 'id' | 'kind' | 'ref_id'>) => void;
  /** Notifications were read or withdrawn. */
  'notification:changed': () => void;
}

export type Acknowledgement<Answer> = Answer | { error: ApiErrorBody };
type Acknowledge<Answer> = (answer: Acknowledgement<Answer>) => void;

/** What a client sends. One socket's events take effect in the order sent. */
export interface ClientEvents {
  /** Acknowledged once it is stored. */
  'message:send': (message: NewMessage, acknowledge: Acknowledge<{ message: Message }>) => void;
  'message:read': (reading: Reading, acknowledge: Acknowledge<{ unread_count: number }>) => void;
}
