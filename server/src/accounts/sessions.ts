import type { Session } from '@tarima/contract';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import type { Context } from '../context';
import { afterCommit } from '../database/transaction';
import { sessionRoom, type Live, type LiveSocket } from '../live/live';
import { Refusal } from '../refusal';
import { presentUser } from './present';
import { SessionRow } from './session.entity';
import { createToken, hashToken } from './tokens';
import type { UserRow } from './user.entity';

export async function openSession(db: EntityManager, userId: string): Promise<string> {
  const token = createToken();
  await db.insert(SessionRow, { user_id: userId, token_hash: hashToken(token) });
  return token;
}

/** The last step of every way to sign in. */
export async function signInAs(tx: EntityManager, user: UserRow): Promise<Session> {
  if (user.status === 'suspended') throw new Refusal('suspended');
  return { token: await openSession(tx, user.id), user: await presentUser(tx, user) };
}

/** Revokes the tokens and closes their sockets, on every server. */
export async function closeSessions(
  db: EntityManager,
  live: Live,
  which: FindOptionsWhere<SessionRow>,
): Promise<void> {
  const deletion = db.createQueryBuilder().delete().from(SessionRow).where(which).returning('id');
  const closed: Pick<SessionRow, 'id'>[] = (await deletion.execute()).raw;
  const rooms = closed.map(({ id }) => sessionRoom(id));
  // To Socket.IO, no rooms means everybody.
  if (rooms.length > 0) afterCommit(db, () => live.in(rooms).disconnectSockets(true));
}

/** A session that closed during a socket's handshake found it in no room yet, so look once more. */
export function dropIfSignedOut({ db }: Context, socket: LiveSocket): void {
  db.existsBy(SessionRow, { id: socket.data.session_id }).then(
    (signedIn) => signedIn || socket.disconnect(true),
    // Closing only the transport makes the client try again.
    () => socket.conn.close(),
  );
}
