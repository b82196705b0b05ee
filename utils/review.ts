import type { Post } from '@tarima/contract';

/** Identifies the content that an admin saw. An edit keeps the post's id and changes this key. */
export function getRevisionKey({ id, revision }: Pick<Post, 'id' | 'revision'>): string {
  return `${id}:${revision}`;
}

/** Scrolling to the end of a post shows all of it, unless it has video or audio to play. */
export function isBatchEligible({ media }: Pick<Post, 'media'>): boolean {
  return media.every(({ type }) => type === 'image');
}
