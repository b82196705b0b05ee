import { expect, test } from 'vitest';
import { CANNOT_MESSAGE, chatting, openWith } from '../../support/chat';
import { upload } from '../../support/media';
import { reviewer } from '../../support/posts';
import { at } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { publish } = await reviewer(server);
const bothWays = (one, other) => [
  [one, other],
  [other, one],
];

test('a block stops messages both ways, and both hear of it and of its end', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const before = { body: 'Hello', client_id: 'before' };
  const sent = await ana.phone.send(chat, before);
  const picture = { image_url: (await upload(ana)).url };

  const blocked = { blocked_by: ben.user.id, can_send: false };
  expect(await ben.blockConversation({ params })).toMatchObject(blocked);

  for (const { phone } of [ana, ben]) {
    await expect(phone.send(chat, 'Hello?')).rejects.toMatchObject(CANNOT_MESSAGE);
    await expect
      .poll(() => phone.heard('conversation:blocked'))
      .toEqual([{ conversation_id: chat.id, ...blocked }]);
  }
  await expect(ana.phone.send(chat, picture)).rejects.toMatchObject(CANNOT_MESSAGE);
  expect(await ana.phone.send(chat, before)).toEqual(sent);

  await ben.unblockConversation({ params });
  await expect
    .poll(() => ana.phone.heard('conversation:blocked')[1])
    .toMatchObject({ blocked_by: null, can_send: true });
  expect(await ana.phone.send(chat, picture)).toMatchObject({ seq: 2 });
});

test('the blocked user is refused when writing to, or from, another profile of the same people', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const second = { body: { type: 'dj', display_name: 'Alter Ego' } };
  const [anaDj, benDj] = [await ana.createProfile(second), await ben.createProfile(second)];

  await ben.blockProfile(at(ana.profile));

  for (const from of [ana.profile, anaDj]) {
    for (const to of [ben.profile, benDj]) {
      const attempt = openWith(server.client(ana.token, from.id), to);
      await expect(attempt).rejects.toMatchObject({ status: 403, ...CANNOT_MESSAGE });
    }
  }
  expect((await ben.getProfile(at(anaDj))).blocked).toBe(true);
});

test('each holds their own block, and can lift only that', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  await ben.blockConversation({ params });

  await ana.unblockUser(at(ben.user));
  expect((await ana.unblockConversation({ params })).blocked_by).toBe(ben.user.id);
  expect((await ana.blockConversation({ params })).blocked_by).toBe(ana.user.id);
  expect((await ben.unblockConversation({ params })).blocked_by).toBe(ana.user.id);
  await expect(ben.phone.send(chat, 'Friends?')).rejects.toMatchObject(CANNOT_MESSAGE);

  await ana.unblockUser(at(ben.user));
  expect(await ben.phone.send(chat, 'Friends?')).toMatchObject({ seq: 1 });
});

test('a block ends follows, posts and notifications both ways, while ratings stay', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const posts = new Map([
    [ana, await publish(ana)],
    [ben, await publish(ben)],
  ]);
  for (const [one, other] of bothWays(ana, ben)) {
    await one.followProfile(at(other.profile));
    await one.rateProfile(at(other.profile, { stars: 4 }));
    await one.likePost(at(posts.get(other)));
    await one.phone.send(chat, 'Hello');
  }

  await ben.blockConversation({ params });

  for (const [one, other] of bothWays(ana, ben)) {
    const counts = { follower_count: 0, following_count: 0, rating_count: 1 };
    expect(await one.getProfile(at(one.profile))).toMatchObject(counts);
    expect((await one.listNotifications()).items).toMatchObject([{ kind: 'post_approved' }]);
    expect((await one.listFeed()).items).toMatchObject([{ id: posts.get(one).id }]);
    await expect(one.createComment(at(posts.get(other), { body: 'Hi' }))).rejects.toMatchObject({
      status: 404,
    });
    await expect(one.followProfile(at(other.profile))).rejects.toMatchObject({ status: 403 });
    await expect(one.rateProfile(at(other.profile, { stars: 1 }))).rejects.toMatchObject({
      status: 403,
    });
  }
});

test('a follow made at the same moment as a block does not survive it', async () => {
  const ben = await server.member();
  const fans = await Promise.all(Array.from({ length: 8 }, () => server.member()));
  await Promise.all(
    fans.flatMap((fan) => [
      fan.raw('followProfile', at(ben.profile)),
      ben.blockProfile(at(fan.profile)),
    ]),
  );
  expect((await ben.getProfile(at(ben.profile))).follower_count).toBe(0);
});

test('the list holds one’s own blocks, each once, by the profile that was blocked', async () => {
  const [ana, ben, cleo] = [await server.member(), await server.member(), await server.member()];
  const dj = await ben.createProfile({ body: { type: 'dj', display_name: 'DJ Ben' } });
  for (const profile of [dj, ben.profile, cleo.profile]) await ana.blockProfile(at(profile));

  const first = await ana.listBlocks({ query: { limit: 1 } });
  const rest = await ana.listBlocks({ query: { cursor: first.next_cursor } });

  expect(first.items).toMatchObject([{ user_id: cleo.user.id }]);
  expect(rest.items).toMatchObject([{ user_id: ben.user.id, profile: { id: dj.id } }]);
  expect((await ben.listBlocks()).items).toEqual([]);
  await expect(ana.blockProfile(at(ana.profile))).rejects.toMatchObject({ status: 403 });
});
