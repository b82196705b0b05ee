import { expect, test } from 'vitest';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { BlockRow } from '../../../server/src/blocks/block.entity';
import { NotificationRow } from '../../../server/src/notifications/notification.entity';
import { testServer } from '../../support/server';

const server = await testServer();
const members = (length) => Promise.all(Array.from({ length }, () => server.member()));
const idsOf = ({ items }) => items.map(({ id }) => id);
const addDj = (member) => member.createProfile({ body: { type: 'dj', display_name: 'DJ Ana' } });

test('following twice counts once, and tells the followed member once', async () => {
  const [ana, ben] = await members(2);
  const params = ben.profile;
  await ana.followProfile({ params });
  expect(await ana.followProfile({ params })).toMatchObject({ following: true, follower_count: 1 });
  expect(await ben.getProfile({ params: ana.profile })).toMatchObject({
    following: false,
    following_count: 1,
  });
  expect(idsOf(await ben.listFollowing({ params: ana.profile }))).toEqual([params.id]);
  expect(await server.db.findBy(NotificationRow, { user_id: ben.user.id })).toMatchObject([
    { kind: 'follow', ref_id: params.id },
  ]);

  await ana.unfollowProfile({ params });
  expect(await ana.unfollowProfile({ params })).toMatchObject({
    following: false,
    follower_count: 0,
  });
});

test('a follow belongs to the acting profile: the one named, or else the oldest', async () => {
  const [ana, ben] = await members(2);
  const dj = await addDj(ana);
  const asDj = server.client(ana.token, dj.id.toUpperCase());
  const params = ben.profile;

  await ana.followProfile({ params });
  expect(idsOf(await ben.listFollowers({ params }))).toEqual([ana.profile.id]);
  expect((await asDj.getProfile({ params })).following).toBe(false);
  expect((await asDj.followProfile({ params })).follower_count).toBe(2);

  await ana.deleteProfile({ params: ana.profile });
  expect(idsOf(await ben.listFollowers({ params }))).toEqual([dj.id]);
  expect(await ana.getProfile({ params })).toMatchObject({ following: true, follower_count: 1 });
});

test("nobody acts as another's profile, without one, or on their own", async () => {
  const [ana, ben] = await members(2);
  const params = ben.profile;
  for (const profileId of [params.id, 'nonsense']) {
    await expect(
      server.client(ana.token, profileId).followProfile({ params }),
    ).rejects.toMatchObject({ code: 'not_your_profile' });
  }
  const newcomer = await server.account();
  await expect(newcomer.followProfile({ params })).rejects.toMatchObject({
    code: 'profile_required',
  });
  await expect(ana.followProfile({ params: await addDj(ana) })).rejects.toMatchObject({
    code: 'own_profile',
  });
});

test('six members who all follow each other at once are counted and paged exactly', async () => {
  const all = await members(6);
  const othersOf = (one) => all.filter((other) => other !== one).map(({ profile }) => profile);
  await Promise.all(
    all.flatMap((one) => othersOf(one).map((params) => one.followProfile({ params }))),
  );

  for (const one of all) {
    const params = one.profile;
    expect(await one.getProfile({ params })).toMatchObject({
      follower_count: 5,
      following_count: 5,
    });
    const first = await one.listFollowers({ params, query: { limit: 3 } });
    const rest = await one.listFollowers({ params, query: { cursor: first.next_cursor } });
    expect([...idsOf(first), ...idsOf(rest)].toSorted()).toEqual(
      idsOf({ items: othersOf(one) }).toSorted(),
    );
    expect(rest.next_cursor).toBeNull();
  }
});

test('a block stops follows both ways, for every profile of both', async () => {
  const [ana, ben] = await members(2);
  await server.db.insert(BlockRow, { blocker_id: ben.user.id, blocked_id: ana.user.id });
  const refused = { status: 403, code: 'cannot_reach' };
  await expect(ana.followProfile({ params: await addDj(ben) })).rejects.toMatchObject(refused);
  await expect(ben.followProfile({ params: ana.profile })).rejects.toMatchObject(refused);

  expect((await ben.getProfile({ params: ana.profile })).blocked).toBe(true);
  expect((await ana.getProfile({ params: ben.profile })).blocked).toBe(false);
});

test('lists leave out the suspended, and those with whom the viewer has a block', async () => {
  const [viewer, star, fan, suspended, blocker] = await members(5);
  const params = star.profile;
  for (const follower of [fan, suspended, blocker]) await follower.followProfile({ params });
  await server.db.update(UserRow, suspended.user.id, { status: 'suspended' });
  await server.db.insert(BlockRow, { blocker_id: blocker.user.id, blocked_id: viewer.user.id });
  expect(idsOf(await viewer.listFollowers({ params }))).toEqual([fan.profile.id]);
});
