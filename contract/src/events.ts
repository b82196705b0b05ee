import type { NotificationKind } from './notifications';

/** What the server sends over the socket. */
export interface ServerEvents {
  /** The account's status or role changed: read `GET /me` again. */
  'account:changed': () => void;
  'notification:new': (event: { id: string; kind: NotificationKind; ref_id: string }) => void;
}

/** What a client sends over the socket. */
export type ClientEvents = Record<never, never>;
