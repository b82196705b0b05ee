import { expect, test } from 'vitest';
import { PostRow } from '../../../server/src/posts/post.entity';
import { inDays, pendingPost, reviewer } from '../../support/posts';
import { allIds, at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { approve, publish } = await reviewer(server);

async function followedAuthor() {
  const [author, reader] = await Promise.all([server.member(), server.member()]);
  await reader.followProfile(at(author.profile));
  return { author, reader };
}

test("the feed merges what all of a user's profiles follow and write, each post once", async () => {
  const { author, reader } = await followedAuthor();
  const [second, stranger] = await Promise.all([server.member(), server.member()]);
  const dj = await reader.createProfile({ body: { type: 'dj', display_name: 'DJ Ensayo' } });
  const asDj = server.client(reader.token, dj.id);
  for (const { profile } of [author, second]) await asDj.followProfile(at(profile));

  const posts = [await publish(author), await publish(second), await pendingPost(asDj)];
  await publish(stranger);
  expect(await idsOf(reader.listFeed())).toEqual(posts.map(({ id }) => id).toReversed());
});

test('following brings earlier posts in, and unfollowing takes them out', async () => {
  const [author, reader] = await Promise.all([server.member(), server.member()]);
  const post = await publish(author);
  await reader.followProfile(at(author.profile));
  expect(await idsOf(reader.listFeed())).toEqual([post.id]);
  await reader.unfollowProfile(at(author.profile));
  expect(await idsOf(reader.listFeed())).toEqual([]);
});

test('follows and approvals made at the same moment miss nothing', async () => {
  const [author, ...readers] = await Promise.all(Array.from({ length: 9 }, () => server.member()));
  const posts = await Promise.all(readers.map(() => pendingPost(author)));
  await Promise.all(
    readers.flatMap((reader, n) => [approve(posts[n]), reader.followProfile(at(author.profile))]),
  );
  for (const reader of readers) expect(await idsOf(reader.listFeed())).toHaveLength(posts.length);
});

test('a post stands at its first approval, and a later one does not lift it', async () => {
  const { author, reader } = await followedAuthor();
  const slow = await pendingPost(author);
  const quick = await publish(author);
  await approve(slow);
  await approve(await author.updatePost(at(quick, { body: 'Bump' })));
  expect(await idsOf(reader.listFeed())).toEqual([slow.id, quick.id]);
});

test.each(['listFeed', 'listProfilePosts'])(
  '%s gives 25 posts of one moment once each, while new ones arrive between pages',
  async (list) => {
    const { author, reader } = await followedAuthor();
    const posts = await Promise.all(Array.from({ length: 25 }, () => publish(author)));
    const ids = posts.map(({ id }) => id);
    await server.db.update(PostRow, ids, { published_at: new Date('2026-05-01T12:00:00Z') });

    const read = await allIds(reader[list], at(author.profile), 10, () => publish(author));
    expect(read).toEqual(ids.toSorted().toReversed());
    expect(await idsOf(reader[list]({ ...at(author.profile), query: { limit: 50 } }))).toHaveLength(
      28,
    );
  },
);

test('a cursor that we did not write is refused', async () => {
  const reader = await server.member();
  expect(await problems(reader.listFeed({ query: { cursor: 'abc' } }))).toEqual({
    cursor: 'invalid',
  });
});

test('"New near you" holds the posts of neighbouring towns, followed or not', async () => {
  const [reader, neighbour, distant, nowhere] = await Promise.all(
    ['Bilbao', 'Getxo', 'Cádiz', ''].map((city) => server.member({ city })),
  );
  const near = await publish(neighbour);
  const far = await publish(distant);
  const touring = await publish(distant, 'concert', { concert: { city: 'Barakaldo' } });
  const own = await publish(reader);
  await neighbour.createRepost(at(far, {}));

  expect(await idsOf(reader.listNearbyPosts())).toEqual([touring.id, near.id]);
  expect(await idsOf(reader.listNearbyPosts({ query: { city: 'cadiz' } }))).toEqual([far.id]);
  expect(await idsOf(reader.listNearbyPosts({ query: { lat: 36.6, lng: -6.2 } }))).toEqual([
    far.id,
  ]);
  expect(await nowhere.listNearbyPosts({ query: { limit: 1 } })).toMatchObject({
    nearby: false,
    items: [{ id: own.id }],
  });
});

test("an offer is expired after its date, and leaves its profile's current offers", async () => {
  const studio = await server.member({ type: 'studio' });
  const offer = (valid_until) => publish(studio, 'offer', { offer: { valid_until } });
  const offers = [await offer(inDays(-2)), await offer(inDays(2)), await offer(null)];
  await publish(studio, 'text');
  await pendingPost(studio, 'offer');

  expect(offers.map((post) => post.offer.expired)).toEqual([true, false, false]);
  const query = { kind: 'offer', current: true };
  expect(await idsOf(studio.listProfilePosts({ ...at(studio.profile), query }))).toEqual([
    offers[2].id,
    offers[1].id,
  ]);
});
