import { expect, test } from 'vitest';
import { CANNOT_MESSAGE, chatting, online, openWith } from '../../support/chat';
import { pendingPost, reviewer } from '../../support/posts';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);
const idsListedBy = async (member) => (await member.listConversations()).items.map(({ id }) => id);
const addProfile = (member, type) =>
  member.createProfile({ body: { type, display_name: 'Another' } });

test('two who open at the same moment, through any profile, get one conversation', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const duo = await addProfile(ben, 'duo');

  const opened = await Promise.all(
    [1, 2, 3].flatMap(() => [
      openWith(ana, ben.profile),
      openWith(ben, ana.profile),
      openWith(ana, duo),
    ]),
  );

  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
  expect(await idsListedBy(ana)).toEqual([opened[0].id]);
});

test('the other sees nothing until the first message, which alone carries the profile’s card', async () => {
  const { ana, ben, chat } = await chatting(server);
  expect(await idsListedBy(ben)).toEqual([]);

  const first = await ana.phone.send(chat, 'Are you free on Friday?');
  const { about, ...second } = await ana.phone.send(
    await openWith(ana, ben.profile),
    'Or Saturday?',
  );

  expect(first.about).toMatchObject({ type: 'profile', profile: { display_name: 'DJ Ben' } });
  expect(about).toBeNull();
  expect((await ben.listConversations()).items).toMatchObject([
    {
      member_user_ids: [ben.user.id, ana.user.id],
      peer_profile: { display_name: 'Ana y los Ecos' },
      last_message: second,
      unread_count: 2,
      can_send: true,
    },
  ]);
});

test('writing as or to another profile changes who appears, once the message is sent', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  await ana.phone.send(chat, 'Hello');
  const [fan, teacher] = [await addProfile(ana, 'fan'), await addProfile(ben, 'teacher')];
  const seenByBen = async () => {
    const { own_profile, peer_profile } = await ben.getConversation({ params });
    return [own_profile.type, peer_profile.type];
  };

  await openWith(server.client(ana.token, fan.id), teacher);
  expect(await seenByBen()).toEqual(['dj', 'band']);
  const { about } = await ana.phone.send(chat, 'Do you teach scratching?');
  expect(about.profile.id).toBe(teacher.id);
  expect(await seenByBen()).toEqual(['teacher', 'fan']);

  await ben.deleteProfile({ params: { id: teacher.id } });
  expect(await seenByBen()).toEqual(['dj', 'fan']);
  const [latest] = (await ana.listMessages({ params })).items;
  expect(latest.about).toEqual({ type: 'profile', profile: null });
});

test('a message about a listing shows it to the buyer only while it is approved', async () => {
  const { ana, ben, params } = await chatting(server);
  const listing = await publish(ben, 'marketplace');
  const cardFor = async (member) => (await member.listMessages({ params })).items[0].about;

  await ana.phone.send(await openWith(ana, ben.profile, listing), 'Is it still for sale?');

  const card = { type: 'post', post: { listing: { title: 'Fender Stratocaster' } } };
  await expect.poll(() => ben.phone.heard('message:new')).toMatchObject([{ about: card }]);
  expect(await cardFor(ana)).toMatchObject(card);
  await admin.removePost({ params: { id: listing.id }, body: { reason: 'Stolen goods' } });
  expect(await cardFor(ana)).toEqual({ type: 'post', post: null });
  expect(await cardFor(ben)).toMatchObject(card);
});

test('the card can be left off the next message', async () => {
  const { ana, chat, params } = await chatting(server);
  expect(chat.next_about).toMatchObject({ type: 'profile' });
  expect((await ana.dropNextAbout({ params })).next_about).toBeNull();
  expect((await ana.phone.send(chat, 'Hello')).about).toBeNull();
});

test('nobody writes to themselves, or about a post that is unseen or someone else’s', async () => {
  const { ana, ben } = await chatting(server);
  await expect(openWith(ana, await addProfile(ana, 'fan'))).rejects.toMatchObject(CANNOT_MESSAGE);
  await expect(openWith(ana, ben.profile, await pendingPost(ben))).rejects.toMatchObject({
    status: 404,
  });
  await expect(openWith(ana, ben.profile, await publish(ana, 'lesson'))).rejects.toMatchObject({
    fields: { post_id: { code: 'invalid' } },
  });
});

test('contact-in-app off refuses new conversations, but not about a listing or a lesson', async () => {
  const quiet = await server.member({ contact_in_app: false });
  const stranger = await server.member();
  await openWith(quiet, stranger.profile);

  for (const post of [undefined, await publish(quiet, 'offer')]) {
    await expect(openWith(stranger, quiet.profile, post)).rejects.toMatchObject(CANNOT_MESSAGE);
  }
  for (const kind of ['marketplace', 'lesson']) {
    const buyer = await online(server);
    const chat = await openWith(buyer, quiet.profile, await publish(quiet, kind));
    expect((await buyer.phone.send(chat, 'Interested')).about.post.kind).toBe(kind);
  }
});

test('a conversation goes on after contact-in-app is switched off', async () => {
  const { ana, ben, chat } = await chatting(server);
  await ana.phone.send(chat, 'Hello');
  await ben.updateProfile({ params: { id: ben.profile.id }, body: { contact_in_app: false } });
  expect(await ana.phone.send(await openWith(ana, ben.profile), 'Still me')).toMatchObject({
    seq: 2,
  });
});

test('the list pages by latest message', async () => {
  const ana = await online(server);
  const chats = [];
  for (let made = 0; made < 3; made += 1) {
    chats.push(await openWith(ana, (await server.member()).profile));
  }
  await ana.phone.send(chats[0], 'Back to you');

  const first = await ana.listConversations({ query: { limit: 2 } });
  const second = await ana.listConversations({ query: { limit: 2, cursor: first.next_cursor } });

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(ids).toEqual([chats[0].id, chats[2].id, chats[1].id]);
  expect(second.next_cursor).toBeNull();
});
