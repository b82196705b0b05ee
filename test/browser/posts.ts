import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { upload } from '../support/media';
import { reviewer } from '../support/posts';

/** An admin, with `publish(author, kind, changes)`, `approve(post)` and `reject(post, reason)`. */
export async function createReviewer(people) {
  const { admin, approve, publish } = await reviewer({ account: () => people.admin() });
  const reject = ({ id, revision }, reason) =>
    admin.rejectPost({ params: { id }, body: { revision, reason } });
  return { admin, approve, publish, reject };
}

/** Uploads files made by `dev/sample`, such as `tune(0)`, and returns their media ids. */
export async function uploadSamples(author, files) {
  const mediaIds = [];
  for (const file of files) {
    const path = test.info().outputPath(randomUUID());
    await file.write(path);
    mediaIds.push((await upload(author, readFile(path))).id);
  }
  return mediaIds;
}

/** An `author`, a `reader` who follows them, and the functions of `createReviewer`. */
export async function createAudience(people) {
  const author = await people.member({ display_name: 'Los Vencejos', city: 'Madrid' });
  const reader = await people.member({ type: 'fan', display_name: 'Ana Ruiz', city: 'Madrid' });
  await reader.followProfile({ params: { id: author.profile.id } });
  return { author, reader, ...(await createReviewer(people)) };
}

export const getPostCard = (page, text) =>
  page.getByRole('article', { name: /^Post by/ }).filter({ hasText: text });

export const getLikeButton = (scope) => scope.getByRole('checkbox', { name: /^Like/ });
