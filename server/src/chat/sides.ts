import type { EntityManager } from 'typeorm';
import { found } from '../refusal';
import { SideRow } from './side.entity';

/**
 * The row called `alias` is this user's side of this conversation. `IS TRUE` keeps a prepared plan
 * off the indexes by user: they look as cheap, but would walk all of a busy member's conversations.
 */
export function isSideSql(alias: string, user: string, conversation: string): string {
  return `${alias}.conversation_id = ${conversation} AND (${alias}.user_id = ${user}) IS TRUE`;
}

/** To anyone but its two users, a conversation does not exist. */
export async function findSide(
  db: EntityManager,
  user_id: string,
  conversation_id: string,
): Promise<SideRow> {
  return found(await db.findOneBy(SideRow, { conversation_id, user_id }));
}
