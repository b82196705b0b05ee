import { expect, test } from 'vitest';
import { PASSWORD, registered } from '../support/accounts';
import { device, openWith } from '../support/chat';
import { everythingStored } from '../support/everything-stored';
import { storedFiles, upload } from '../support/media';
import { reviewer } from '../support/posts';
import { at } from '../support/requests';
import { testServer } from '../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);

/** Someone called Zuriñe Oyarzabal who has used every feature, and a friend of theirs. */
async function busyMember() {
  const friend = await server.member();
  const friendPost = await publish(friend, 'text');
  const leaver = await registered(server, { email: 'zurine@oyarzabal.example', confirmed: true });
  const name = 'Zuriñe Oyarzabal';
  const profile = await leaver.createProfile({
    body: { type: 'musician', display_name: name, avatar_id: (await upload(leaver)).id },
  });
  await leaver.createProfile({ body: { type: 'dj', display_name: `DJ ${name}` } });

  const listing = await publish(leaver, 'marketplace', { listing: { title: `${name}’s amp` } });
  await upload(leaver, 'audio');
  await leaver.likePost(at(friendPost));
  await leaver.createComment({ ...at(friendPost), body: { body: `Love from ${name}` } });
  await leaver.createRepost({ ...at(friendPost), body: {} });
  await leaver.followProfile(at(friend.profile));
  await leaver.rateProfile({ ...at(friend.profile), body: { stars: 1, text: `Says ${name}` } });
  await leaver.createTicket({ body: { subject: 'Hello', message: `I am ${name}` } });
  await leaver.createReport({
    body: { target_type: 'post', target_id: friendPost.id, reason: name },
  });

  await friend.followProfile(at(profile));
  await friend.createReport({
    body: { target_type: 'post', target_id: listing.id, reason: 'spam' },
  });
  const repost = await friend.createRepost({ ...at(listing), body: {} });
  const chat = await openWith(leaver, friend.profile);
  const phone = await device(server, leaver);
  await phone.send(chat, { body: 'See you at nine', image_url: (await upload(leaver)).url });
  return { leaver, phone, friend, friendPost, repost, chat };
}

test('a member takes a copy of their data and leaves no trace but nameless messages', async () => {
  const { leaver, phone, friend, friendPost, repost, chat } = await busyMember();
  await (await server.member()).rateProfile({ ...at(friend.profile), body: { stars: 5 } });

  const copy = await leaver.exportAccount();
  expect(copy.user.email).toBe('zurine@oyarzabal.example');
  expect([copy.profiles.length, copy.posts.length, copy.media.length]).toEqual([2, 2, 4]);
  expect(copy.records).toMatchObject({
    comments: [{ post_id: friendPost.id }],
    ratings: [{ stars: 1 }],
    sent_messages: [{ body: 'See you at nine' }],
    support_tickets: [{ subject: 'Hello' }],
  });
  expect(JSON.stringify(copy)).not.toContain('argon2');
  expect(await everythingStored(server)).toMatch(/oyarzabal/i);

  await leaver.deleteAccount({ body: { password: PASSWORD } });

  await expect(leaver.getMe()).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => phone.socket.connected).toBe(false);
  await expect.poll(() => storedFiles(server)).toEqual([]);
  expect((await everythingStored(server)).match(/.{60}(zuri[nñ]e|oyarzabal)/gi)).toBeNull();

  expect(await friend.getPost(at(friendPost))).toMatchObject({
    like_count: 0,
    comment_count: 0,
    repost_count: 0,
  });
  expect(await friend.getProfile(at(friend.profile))).toMatchObject({
    rating_avg: 5,
    rating_count: 1,
    follower_count: 0,
    following_count: 0,
  });
  expect(await friend.getPost(at(repost))).toMatchObject({ is_repost: true, original: null });
  expect((await friend.listMessages(at(chat))).items).toMatchObject([
    { body: 'See you at nine', sender_id: null, image: null },
  ]);
});

test('deleting takes the password, works while suspended, and frees the address', async () => {
  const member = await registered(server);
  await admin.suspendUser({ ...at(member.user), body: { reason: 'spam' } });

  for (const [password, code] of [
    [undefined, 'required'],
    ['not my password', 'wrong_password'],
  ]) {
    await expect(member.deleteAccount({ body: { password } })).rejects.toMatchObject({
      fields: { password: { code } },
    });
  }
  await member.deleteAccount({ body: { password: PASSWORD } });
  expect((await registered(server, { email: member.email })).user.id).not.toBe(member.user.id);
});
