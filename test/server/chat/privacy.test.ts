import { expect, test } from 'vitest';
import { routes } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { MessageRow } from '../../../server/src/chat/message.entity';
import { MediaRow } from '../../../server/src/media/media.entity';
import { ProfileRow } from '../../../server/src/profiles/profile.entity';
import { CANNOT_MESSAGE, chatting, online, openWith } from '../../support/chat';
import { download, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();

async function emptyAccount({ user: { id } }) {
  await server.db.update(UserRow, { id }, { status: 'deleted', email: null });
  await server.db.delete(ProfileRow, { user_id: id });
  await server.db.delete(MediaRow, { user_id: id });
}

test.each(['member', 'admin'])(
  'a third %s gets nothing by any route, event or picture',
  async (role) => {
    const third = await online(server);
    await server.db.update(UserRow, { id: third.user.id }, { role });
    const { ana, ben, chat, params } = await chatting(server);
    const secret = { body: 'The door code is 4417', client_id: 'secret' };
    const { image } = await ana.phone.send(chat, { ...secret, image_url: (await upload(ana)).url });
    const [notification] = (await ben.listNotifications()).items;
    const missing = { code: 'not_found' };

    const ids = { conversations: chat.id, notifications: notification.id, media: image.id };
    const tried = Object.entries(routes).flatMap(([name, { path }]) => {
      const id = ids[/^\/(\w+)\/:id/.exec(path)?.[1]];
      return id ? [{ name, id }] : [];
    });
    expect(tried.length).toBeGreaterThanOrEqual(9);
    for (const { name, id } of tried) {
      await expect(third[name]({ params: { id } }), name).rejects.toMatchObject(missing);
    }
    await expect(third.phone.send(chat, secret)).rejects.toMatchObject(missing);
    await expect(third.phone.read(chat)).rejects.toMatchObject(missing);
    expect((await third.listConversations()).items).toEqual([]);

    const own = await upload(third);
    await expect(download(own.url.replace(own.id, image.id))).rejects.toMatchObject({
      status: 404,
    });
    const ownChat = await openWith(third, ana.profile);
    await expect(third.phone.send(ownChat, { image_url: image.url })).rejects.toMatchObject({
      code: 'invalid',
    });

    expect(await ben.getConversation({ params })).toMatchObject({
      unread_count: 1,
      blocked_by: null,
    });
    await ben.phone.read(chat);
    await ben.blockConversation({ params });
    const marker = await third.phone.send(ownChat, 'Anything before this would have come by now');
    await expect.poll(() => third.phone.events).toEqual([{ name: 'message:new', payload: marker }]);
  },
);

test('a deleted account’s messages stay without its name, id or pictures', async () => {
  const { ana, ben, chat, params } = await chatting(server);
  await ana.phone.send(chat, { body: 'The fee is 300', image_url: (await upload(ana)).url });

  await emptyAccount(ana);

  const thread = await ben.getConversation({ params });
  const { items } = await ben.listMessages({ params });
  expect(thread).toMatchObject({ peer_profile: null, peer_deleted: true, can_send: false });
  expect(items).toMatchObject([{ body: 'The fee is 300', sender_id: null, image: null }]);
  expect(JSON.stringify([thread, items])).not.toMatch(new RegExp(`${ana.user.id}|los Ecos`));
  await expect(ben.phone.send(chat, 'Hello?')).rejects.toMatchObject(CANNOT_MESSAGE);
  expect(await ben.phone.read(chat)).toEqual({ unread_count: 0 });

  await emptyAccount(ben);
  expect(await server.db.countBy(MessageRow, { conversation_id: chat.id })).toBe(0);
});
