import type { EntityManager } from 'typeorm';

// The one rule between two users. The `…Sql` functions take SQL expressions for user ids, such as
// `:viewerId` or `author.user_id`, and never a value.

export function hasBlockedSql(blocker: string, blocked: string): string {
  return `EXISTS (SELECT 1 FROM blocks held
    WHERE held.blocker_id = ${blocker} AND held.blocked_id = ${blocked})`;
}

/** Neither has blocked the other. Enough beside a profile whose `hidden` is checked. */
export function noBlockSql(one: string, other: string): string {
  return `(NOT ${hasBlockedSql(one, other)} AND NOT ${hasBlockedSql(other, one)})`;
}

/** Neither suspended nor deleted. As an EXISTS, it could be planned as a hash of all users. */
export function isActiveSql(user: string): string {
  return `((SELECT standing.status = 'active' FROM users standing
    WHERE standing.id = ${user}) IS TRUE)`;
}

/** For counting many rows of users who are not deleted: it can be planned as one anti-join. */
export function buildNotSuspendedSql(user: string): string {
  return `NOT EXISTS (SELECT 1 FROM users suspended
    WHERE suspended.id = ${user} AND suspended.status = 'suspended')`;
}

/** `actor` may message, follow, rate, answer or notify `other`. */
export function canReachSql(actor: string, other: string): string {
  return `(${isActiveSql(actor)} AND ${isActiveSql(other)} AND ${noBlockSql(actor, other)})`;
}

export async function canReach(
  db: EntityManager,
  actorId: string,
  otherId: string,
): Promise<boolean> {
  const sql = `SELECT 1 WHERE ${canReachSql('$1', '$2')}`;
  return (await db.query<unknown[]>(sql, [actorId, otherId])).length > 0;
}

/**
 * Makes transactions about the same two users take turns. Take it before `canReach` to write what
 * a block would remove, or a block made at the same moment would miss it.
 */
export async function lockPair(tx: EntityManager, oneId: string, otherId: string): Promise<void> {
  const pair = [oneId, otherId].toSorted().join();
  await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [pair]);
}
