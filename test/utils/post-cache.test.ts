import { expect, test } from 'vitest';
import { itemsOf } from '@/utils/pages';
import { applyPostUpdate, findPost } from '@/utils/post-cache';
import { buildPost, buildRepost } from '../stand-ins/posts';
import { aPage } from '../stand-ins/records';

const [post, other] = [buildPost(), buildPost()];
const repost = buildRepost(post);
const list = { pages: [aPage([repost, other]), aPage([post])], pageParams: ['', 'second'] };

test('an update reaches a post on any page and inside its reposts', () => {
  const liked = { ...post, liked: true };
  const updated = applyPostUpdate(list, post.id, () => liked);
  expect(itemsOf(updated)).toEqual([{ ...repost, original: liked }, other, liked]);
});

test('a deletion removes the post and leaves its reposts without an original', () => {
  const updated = applyPostUpdate(list, post.id, () => null);
  expect(itemsOf(updated)).toEqual([{ ...repost, original: null }, other]);
});

test('a repost loses an original that returns to review', () => {
  const updated = applyPostUpdate(repost, post.id, () => ({ ...post, status: 'pending' }));
  expect(updated.original).toBeNull();
});

test('an original is found through its repost', () => {
  expect(findPost(repost, post.id)).toBe(post);
  expect(findPost(repost, other.id)).toBeUndefined();
});
