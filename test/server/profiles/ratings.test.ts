import { expect, test } from 'vitest';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { BlockRow } from '../../../server/src/blocks/block.entity';
import { NotificationRow } from '../../../server/src/notifications/notification.entity';
import { ProfileRow } from '../../../server/src/profiles/profile.entity';
import { testServer } from '../../support/server';

const server = await testServer();
const members = (length) => Promise.all(Array.from({ length }, () => server.member()));
const rate = (member, params, stars, text) => member.rateProfile({ params, body: { stars, text } });
const addDj = (member) => member.createProfile({ body: { type: 'dj', display_name: 'DJ Ana' } });
const crowd = await members(50);

test('acceptance check 8: none of one’s own profiles can be rated', async () => {
  const ana = await server.member();
  for (const own of [ana.profile, await addDj(ana)]) {
    await expect(rate(ana, own, 5)).rejects.toMatchObject({ status: 403, code: 'own_profile' });
  }
});

test('acceptance check 9: a 4 and a 5 show as 4.5 (2)', async () => {
  const [a, b, c] = await members(3);
  await rate(a, b.profile, 4, ' Tight set ');
  await rate(c, b.profile, 5, '  ');

  expect(await b.getProfile({ params: b.profile })).toMatchObject({
    rating_avg: 4.5,
    rating_count: 2,
    star_counts: [0, 0, 0, 1, 1],
    my_rating: null,
  });
  expect((await b.listRatings({ params: b.profile })).items).toMatchObject([
    { stars: 5, text: null, author: { id: c.profile.id } },
    { stars: 4, text: 'Tight set', author: { id: a.profile.id } },
  ]);
  expect(await server.db.findBy(NotificationRow, { user_id: b.user.id })).toMatchObject([
    { kind: 'rating', ref_id: b.profile.id },
  ]);
});

test('a listed rating names its rater and the rated profile', async () => {
  const [rater, { profile }] = await members(2);
  await rate(rater, profile, 3);
  expect((await rater.listRatings({ params: profile })).items).toMatchObject([
    { rater_user_id: rater.user.id, rated_profile_id: profile.id },
  ]);
});

test('a member has one rating, whichever profile edits it, until they take it back', async () => {
  const [ana, { profile: params }] = await members(2);
  const dj = await addDj(ana);
  await rate(ana, params, 2, 'Late');
  expect(await rate(server.client(ana.token, dj.id), params, 5)).toMatchObject({
    rating_avg: 5,
    star_counts: [0, 0, 0, 0, 1],
    my_rating: { stars: 5, text: null },
  });

  await ana.deleteProfile({ params: dj });
  expect((await ana.listRatings({ params })).items).toMatchObject([
    { stars: 5, author: { id: ana.profile.id } },
  ]);
  expect(await ana.removeRating({ params })).toMatchObject({
    rating_avg: 0,
    rating_count: 0,
    my_rating: null,
  });
});

test('20 ratings that add up to 87 show as 4.4', async () => {
  const { profile, getProfile } = await server.member();
  await Promise.all(
    crowd.slice(0, 20).map((rater, index) => rate(rater, profile, index < 7 ? 5 : 4)),
  );
  expect(await getProfile({ params: profile })).toMatchObject({
    rating_avg: 4.4,
    rating_count: 20,
  });
});

test('fifty ratings, each sent twice and all at once, leave the right average and count', async () => {
  const { profile: params, getProfile, listRatings } = await server.member();
  const stars = (index) => [1, 2, 4, 5, 5][index % 5];
  await Promise.all([...crowd, ...crowd].map((rater, index) => rate(rater, params, stars(index))));
  expect(await getProfile({ params })).toMatchObject({
    rating_avg: 3.4,
    rating_count: 50,
    star_counts: [10, 10, 0, 10, 20],
  });

  const first = await listRatings({ params, query: { limit: 30 } });
  const rest = await listRatings({ params, query: { limit: 30, cursor: first.next_cursor } });
  expect([...first.items, ...rest.items].map(({ author }) => author.id).toSorted()).toEqual(
    crowd.map(({ profile }) => profile.id).toSorted(),
  );
});

test.each([
  [0, '', 'stars'],
  [6, '', 'stars'],
  [4.5, '', 'stars'],
  [4, '🎸'.repeat(501), 'text'],
])('a bad rating is refused at its field (%#)', async (stars, text, field) => {
  const [ana, ben] = await members(2);
  await rate(ana, ben.profile, 3, '🎸'.repeat(500));
  await expect(rate(ana, ben.profile, stars, text)).rejects.toHaveProperty(['fields', field]);
  expect((await ana.getProfile({ params: ben.profile })).rating_avg).toBe(3);
});

test('a block keeps an earlier rating, and stops new ones both ways', async () => {
  const [ana, ben] = await members(2);
  await rate(ana, ben.profile, 1);
  await server.db.insert(BlockRow, { blocker_id: ben.user.id, blocked_id: ana.user.id });

  await expect(rate(ana, ben.profile, 2)).rejects.toMatchObject({ code: 'cannot_reach' });
  await expect(rate(ben, ana.profile, 1)).rejects.toMatchObject({ code: 'cannot_reach' });
  expect((await ben.getProfile({ params: ben.profile })).rating_avg).toBe(1);
  expect((await ben.listRatings({ params: ben.profile })).items).toHaveLength(1);
});

test("a suspended member's rating counts unseen, and a deleted member's is gone", async () => {
  const [suspended, leaver, ben] = await members(3);
  const params = ben.profile;
  await rate(suspended, params, 2);
  await rate(leaver, params, 5);
  await server.db.update(UserRow, suspended.user.id, { status: 'suspended' });
  await server.db.delete(ProfileRow, { user_id: leaver.user.id });

  expect(await ben.getProfile({ params })).toMatchObject({ rating_avg: 2, rating_count: 1 });
  expect((await ben.listRatings({ params })).items).toEqual([]);
});
