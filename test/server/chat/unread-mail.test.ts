import { expect, test } from 'vitest';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { announceUnreadMessages } from '../../../server/src/chat/unread-mail';
import { mailsTo } from '../../support/accounts';
import { chatting } from '../../support/chat';
import { testServer } from '../../support/server';

const server = await testServer();

async function waitingMessage(benColumns = {}) {
  const pair = await chatting(server);
  await server.db.update(UserRow, pair.ben.user.id, {
    email_confirmed_at: new Date(),
    ...benColumns,
  });
  await pair.ana.phone.send(pair.chat, 'The door code is 4417');
  return pair;
}

async function mailsAfter(minutes, { user }) {
  const earlier = (column) => `${column} = ${column} - interval '${minutes} minutes'`;
  await server.db.query(`UPDATE messages SET ${earlier('created_at')}`);
  await server.db.query(`UPDATE conversation_sides SET ${earlier('unannounced_since')}`);
  await announceUnreadMessages.run(server.context);
  return mailsTo(server, user.email);
}

test('an hour unread brings one e-mail, and no other until the chat has been read', async () => {
  const { ana, ben, chat } = await waitingMessage();
  expect(await mailsAfter(50, ben)).toEqual([]);
  await ana.phone.send(chat, 'Did you get that?');

  const [mail] = await mailsAfter(11, ben);
  expect(mail.text).toContain('Ana y los Ecos sent you 2 messages.');
  expect(mail.text + mail.html).not.toContain('door code');

  await ana.phone.send(chat, 'Hello?');
  expect(await mailsAfter(120, ben)).toHaveLength(1);
  await ben.phone.read(chat);
  await ana.phone.send(chat, 'One more thing');
  expect(await mailsAfter(61, ben)).toHaveLength(2);
});

test('the hour counts from the oldest message that is still unread', async () => {
  const { ana, ben, chat } = await waitingMessage({ language: 'es' });
  await mailsAfter(50, ben);
  await ana.phone.send(chat, 'Second');
  await ben.phone.read(chat, 1);

  expect(await mailsAfter(50, ben)).toEqual([]);
  const [mail] = await mailsAfter(11, ben);
  expect(mail.text).toContain('Ana y los Ecos te ha enviado un mensaje.');
});

test.each([
  ['read', ({ ben, chat }) => ben.phone.read(chat)],
  ['blocked the sender', ({ ben, params }) => ben.blockConversation({ params })],
  [
    'switched it off',
    ({ ben }) => ben.setNotificationToggles({ body: { unread_message_email: false } }),
  ],
  [
    'no confirmed address',
    ({ ben }) => server.db.update(UserRow, ben.user.id, { email_confirmed_at: null }),
  ],
])('no e-mail goes to someone who has %s', async (_reason, act) => {
  const pair = await waitingMessage();
  await act(pair);
  expect(await mailsAfter(61, pair.ben)).toEqual([]);
});
