import { linkHost, textLength, type Media, type Picture, type Post } from '@tarima/contract';

export type Video = Extract<Media, { type: 'video' }>;

/** Stands for the post id of a draft, in its preview and in the player. */
export const DRAFT_POST_ID = 'draft';

export function getPictures({ media }: Post): Picture[] {
  return media.filter((file) => file.type === 'image');
}

/** Whether the post's card, which includes a repost's original, shows that file. */
export function showsMedia(post: Post, mediaId: string | undefined): boolean {
  return (post.original ?? post).media.some(({ id }) => id === mediaId);
}

/** A repost without a note has no content of its own. */
export function isPlainRepost({ is_repost, body }: Post): boolean {
  return is_repost && body === '';
}

export function acceptsReactions(post: Post): boolean {
  return post.status === 'approved' && !isPlainRepost(post);
}

/** The post that a card shows and that reactions go to: for a plain repost, its original. */
export function getDisplayedPost(post: Post): Post {
  return isPlainRepost(post) && post.original ? post.original : post;
}

const MAX_TITLE_LENGTH = 32;

/** Takes a short first line of `body` as a title. Otherwise `title` is empty and `body` is whole. */
export function splitTitle(body: string): { title: string; body: string } {
  const [firstLine = '', ...otherLines] = body.split('\n');
  if (textLength(firstLine) > MAX_TITLE_LENGTH) return { title: '', body };
  return { title: firstLine, body: otherLines.join('\n').trim() };
}

/** One line that names the post in a tile, the player or the share sheet. May be empty. */
export function getPostTitle({ kind, body, links, listing, offer, concert }: Post): string {
  const [firstLine = ''] = body.split('\n');
  const link = kind === 'link' ? links[0] : undefined;
  if (link) return link.title || firstLine || linkHost(link.url);
  return listing?.title ?? offer?.title ?? concert?.venue_name ?? firstLine;
}
