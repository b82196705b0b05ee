import { randomUUID } from 'node:crypto';
import type { PostContent } from '@tarima/contract';
import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { ActingCaller } from '../accounts/caller';
import { findHome } from '../profiles/home';
import { found } from '../refusal';
import { PostRow } from './post.entity';
import { saveContent } from './save-content';

/** Makes a pending post, and gives its id. */
export async function createPost(
  tx: EntityManager,
  pool: Pool,
  { user_id, profile_id }: Pick<ActingCaller, 'user_id' | 'profile_id'>,
  content: PostContent,
): Promise<string> {
  const home = found(await findHome(pool, profile_id));
  const post = { id: randomUUID(), profile_id, user_id, kind: content.kind };
  await tx.insert(PostRow, post);
  await saveContent({ tx, post, home }, content);
  return post.id;
}
