import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CANNOT_MESSAGE, chatting, device } from '../../support/chat';
import { download, upload } from '../../support/media';
import { reviewer } from '../../support/posts';
import { at } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);
const suspend = (by, user, reason = 'Spam') => by.suspendUser({ ...at(user), body: { reason } });

test('a suspension takes effect at once, on open sockets too, and so does its end', async () => {
  const { ana, ben, chat } = await chatting(server);
  await ben.phone.send(chat, 'Hello');

  expect(await suspend(admin, ana.user)).toEqual({ id: ana.user.id, status: 'suspended' });

  await expect(ana.phone.send(chat, 'Buy followers')).rejects.toMatchObject(CANNOT_MESSAGE);
  await expect(ben.phone.send(chat, 'Hello?')).rejects.toMatchObject(CANNOT_MESSAGE);
  await expect(ana.phone.read(chat)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ana.listConversations()).rejects.toMatchObject({ status: 403, code: 'suspended' });
  await expect(device(server, ana)).rejects.toMatchObject({ data: { code: 'suspended' } });
  await expect.poll(() => ana.phone.heard('account:changed')).toHaveLength(1);

  await admin.restoreUser(at(ana.user));

  expect(await ana.phone.send(chat, 'Sorry')).toMatchObject({ seq: 2 });
  await expect.poll(() => ana.phone.heard('account:changed')).toHaveLength(2);
});

test('profiles, posts, files and notifications are hidden until the account is restored', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  const post = await publish(ana, 'photo');
  await ana.followProfile(at(ben.profile));
  await ana.phone.send(chat, { image_url: (await upload(ana)).url });
  const succeeds = (attempt) => attempt.then(Boolean, () => false);
  const seenByBen = async () => [
    await succeeds(ben.getProfile(at(ana.profile))),
    await succeeds(ben.getPost(at(post))),
    await succeeds(download(post.media[0].url)),
    (await ben.getConversation({ params })).peer_profile !== null,
    (await ben.listMessages({ params })).items[0].image !== null,
    (await ben.listNotifications()).items.length > 0,
    (await ben.countUnreadNotifications()).unread_count > 0,
  ];

  await suspend(admin, ana.user);
  expect(await seenByBen()).toEqual(Array(7).fill(false));
  await admin.restoreUser(at(ana.user));
  expect(await seenByBen()).toEqual(Array(7).fill(true));
});

test('each change is recorded once, with who decided and why', async () => {
  const { user } = await server.account();
  await Promise.all([suspend(admin, user), suspend(admin, user)]);
  await admin.restoreUser(at(user));

  const { items } = await admin.listAdminActions({ query: { target_id: user.id } });
  expect(items).toMatchObject([
    { decision: 'restored', admin: { id: admin.user.id }, reason: null },
    { decision: 'suspended', admin: { id: admin.user.id }, reason: 'Spam' },
  ]);
});

test('it takes an admin, a reason, and another account that exists', async () => {
  const member = await server.account();
  const deleted = await server.account({ status: 'deleted' });
  await expect(suspend(member, admin.user)).rejects.toMatchObject({ status: 403 });
  await expect(suspend(admin, admin.user)).rejects.toMatchObject({ status: 403 });
  await expect(suspend(admin, member.user, ' ')).rejects.toMatchObject({ status: 422 });
  await expect(suspend(admin, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
  await expect(admin.restoreUser(at(deleted.user))).rejects.toMatchObject({ status: 404 });
});
