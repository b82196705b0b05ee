import { expect, test } from 'vitest';
import { POST_KINDS } from '@tarima/contract';
import { download, upload } from '../../support/media';
import { pendingPost, postInput, reviewer } from '../../support/posts';
import { at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { approve } = await reviewer(server);
const author = await server.member();
const reader = await server.member();

test.each(POST_KINDS)('a %s post waits for review, then a second user sees it', async (kind) => {
  const input = await postInput(author, kind);
  const post = await author.createPost({ body: input });
  expect(post).toMatchObject({ kind, status: 'pending', revision: 1, published_at: null });
  await expect(reader.getPost(at(post))).rejects.toMatchObject({ status: 404 });

  await approve(post);
  const seen = await reader.getPost(at(post));
  const { media_ids = [], concert, ...content } = input;
  expect(seen.concert?.local_starts_at).toBe(concert?.starts_at);
  expect(seen).toMatchObject({ ...content, status: 'approved', author: { id: author.profile.id } });
  expect(seen.media.map(({ id }) => id)).toEqual(media_ids);
  for (const { url, size_bytes } of seen.media) {
    expect(url).not.toContain('signature');
    expect(await download(url)).toHaveLength(size_bytes);
  }
});

test('files keep the order in which they were given', async () => {
  const files = await Promise.all(Array.from({ length: 10 }, () => upload(author)));
  const media_ids = files.map(({ id }) => id);
  const post = await pendingPost(author, 'photo', { media_ids });
  expect(post.media).toMatchObject(media_ids.map((id, order) => ({ id, order })));
});

test("a post takes only its author's unused uploads, and a refusal spends none", async () => {
  const poster = await server.member();
  const [own, foreign] = await Promise.all([upload(poster), upload(reader)]);
  const send = (media_ids) => pendingPost(poster, 'photo', { media_ids });

  expect(await problems(send([own.id, foreign.id]))).toEqual({ 'media_ids.1': 'upload_missing' });
  expect(await problems(send([own.id, own.id]))).toEqual({ media_ids: 'repeated_file' });
  expect(await idsOf(poster.listFeed())).toEqual([]);

  await send([own.id]);
  expect(await problems(send([own.id]))).toEqual({ 'media_ids.0': 'upload_in_use' });
});

test('files must fit the kind, and a recording may have a cover', async () => {
  const [picture, song] = await Promise.all([upload(author), upload(author, 'audio')]);
  const wrong = { media_ids: 'wrong_file_type' };
  const media_ids = [song.id, picture.id];
  expect(await problems(pendingPost(author, 'photo', { media_ids }))).toEqual(wrong);
  expect(await problems(pendingPost(author, 'audio', { media_ids: [picture.id] }))).toEqual(wrong);

  const post = await pendingPost(author, 'audio', { media_ids });
  expect(post.media.map(({ type }) => type)).toEqual(['audio', 'image']);
});

test('of two posts sent at once with the same upload, one is made', async () => {
  const body = await postInput(author, 'photo');
  const answers = await Promise.all([1, 2].map(() => author.raw('createPost', { body })));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([201, 422]);
});

test('a create that is sent again, even at the same moment, makes one post', async () => {
  const poster = await server.member();
  const request = {
    body: await postInput(poster, 'photo'),
    headers: { 'Idempotency-Key': 'draft-1' },
  };
  const [first, second] = await Promise.all([1, 2].map(() => poster.createPost(request)));
  const third = await poster.createPost(request);
  expect([second.id, third.id]).toEqual([first.id, first.id]);
  expect(await idsOf(poster.listFeed())).toEqual([first.id]);
});

test('links are saved as https, and scripts are refused', async () => {
  const send = (url) => pendingPost(author, 'link', { links: [{ url, title: ' ' }] });
  expect((await send('www.example.org/band')).links).toEqual([
    { url: 'https://www.example.org/band', title: null, position: 0 },
  ]);
  expect(await problems(send('javascript:alert(1)'))).toEqual({ 'links.0.url': 'bad_link' });
});

test("a playlist's links are sorted by their `position`, then numbered from 0", async () => {
  const links = [
    { url: 'https://example.org/encore', position: 9 },
    { url: 'https://example.org/opener', position: 1 },
  ];
  expect((await pendingPost(author, 'playlist', { links })).links).toMatchObject([
    { url: 'https://example.org/opener', position: 0 },
    { url: 'https://example.org/encore', position: 1 },
  ]);
});
