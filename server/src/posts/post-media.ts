import { POST_MEDIA, type PostContent } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { claimMedia } from '../media/claim';
import { Refusal } from '../refusal';
import { PostMediaRow } from './post-media.entity';
import type { Writing } from './writing';

export async function mediaIdsOf(db: EntityManager, post_id: string): Promise<string[]> {
  const links = await db.findBy(PostMediaRow, { post_id });
  return links.map(({ media_id }) => media_id);
}

/** Gives a post exactly the uploads that its content names. Those that it drops are deleted. */
export async function attachMedia({ tx, post }: Writing, content: PostContent): Promise<void> {
  const poster = content.kind === 'concert' ? content.concert.poster_media_id : undefined;
  const field = poster ? 'concert.poster_media_id' : 'media_ids';
  const held = await mediaIdsOf(tx, post.id);
  const files = await claimMedia(tx, {
    userId: post.user_id,
    purpose: 'post',
    fields: { [field]: poster ?? content.media_ids },
    held,
  });

  const { min, types } = POST_MEDIA[content.kind];
  const hasMainFile = min === 0 || files.some(({ type }) => type === types[0]);
  if (!hasMainFile || !files.every(({ type }) => types.includes(type))) {
    throw Refusal.ofField(field, 'wrong_file_type');
  }

  if (held.length > 0) await tx.delete(PostMediaRow, { post_id: post.id });
  await tx.insert(
    PostMediaRow,
    files.map(({ id }, position) => ({ post_id: post.id, position, media_id: id })),
  );
}
