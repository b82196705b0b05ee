import type { EntityManager } from 'typeorm';
import { SessionRow } from './session.entity';
import { createToken, hashToken } from './tokens';

export async function openSession(db: EntityManager, userId: string): Promise<string> {
  const token = createToken();
  await db.insert(SessionRow, { user_id: userId, token_hash: hashToken(token) });
  return token;
}
