import { randomUUID } from 'node:crypto';
import type { PostContent } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { ActingCaller } from '../accounts/caller';
import { found } from '../refusal';
import { PostRow } from './post.entity';
import { saveContent } from './save-content';

/** Makes a pending post, and gives its id. */
export async function createPost(
  tx: EntityManager,
  { user_id, profile_id, home }: ActingCaller,
  content: PostContent,
): Promise<string> {
  const post = { id: randomUUID(), profile_id, user_id, kind: content.kind };
  await tx.insert(PostRow, post);
  await saveContent({ tx, post, home: found(home) }, content);
  return post.id;
}
