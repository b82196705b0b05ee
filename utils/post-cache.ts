import type { Post } from '@tarima/contract';
import { editItems, itemsOf, type Pages } from './pages';

/** The data of a query for one post, or for a list of posts. */
export type CachedPosts = Post | Pages<Post>;

/** Returns the post's new value, or null if it no longer exists. */
export type PostUpdate = (post: Post) => Post | null;

/** Finds post `id`, also where it is the original of a repost. */
export function findPost(data: CachedPosts, id: string): Post | undefined {
  for (const post of 'pages' in data ? itemsOf(data) : [data]) {
    if (post.id === id) return post;
    if (post.original?.id === id) return post.original;
  }
  return undefined;
}

/** Returns undefined, which `setQueryData` ignores, when `data` is itself the deleted post. */
export function applyPostUpdate(
  data: CachedPosts,
  id: string,
  update: PostUpdate,
): CachedPosts | undefined {
  function updateIfMatching(post: Post): Post | null {
    if (post.id === id) return update(post);
    if (post.original?.id !== id) return post;
    const original = update(post.original);
    return { ...post, original: original?.status === 'approved' ? original : null };
  }

  if (!('pages' in data)) return updateIfMatching(data) ?? undefined;
  return editItems(data, (posts) => posts.flatMap((post) => updateIfMatching(post) ?? []));
}
