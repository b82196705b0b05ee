import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect } from '../browser';
import { test } from '../browser/chat';
import { button, group, textbox } from '../browser/locators';

const LONG_NAME = 'Agrupación Musical Nuestra Señora de los Remedios del Puerto';

test('chats and threads', async ({ people, open, picture, t }) => {
  const page = await open('/chats', { as: await people.signIn(TEST_LOGINS.member) });
  const getRow = (name) => page.getByRole('button', { name });
  await expect(getRow('Locales La Carbonera')).toBeVisible();
  await picture(page, 'chats');

  await getRow('Locales La Carbonera').click();
  await expect(group(page, t('chat.messages'))).toBeVisible();
  await picture(page, 'chat-thread');

  await button(page, t('common.back')).click();
  await getRow('Neón Castizo').click();
  await textbox(page, t('chat.input')).fill(
    'Estoy en el local hasta las ocho. Llama al timbre de abajo y te abro.',
  );
  await picture(page, 'chat-about-listing');

  await page.getByText('¿Lo dejarías en 40?').click();
  await expect(button(page, t('report.action'))).toBeVisible();
  await picture(page, 'chat-message-menu');

  await button(page, t('report.action')).click();
  await textbox(page, t('report.ownWords')).fill(
    'Me pide una señal por adelantado y no quiere quedar en persona.',
  );
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await picture(page, 'report');
  await button(page, t('common.close')).click();
  await expect(button(page, t('common.keepEditing'))).toBeVisible();
  await picture(page, 'report-discard');
});

test('chat: empty, refused, offline and blocked', async ({
  people,
  open,
  picture,
  sendAs,
  allow,
  t,
}) => {
  const member = await people.member({ type: 'fan', display_name: 'Maite' });
  const peer = await people.member({ type: 'fan', display_name: LONG_NAME });
  const page = await open('/chats', { as: member });
  await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
  await picture(page, 'chats-empty');

  const conversation = await member.openConversation({ body: { profile_id: peer.profile.id } });
  await page.goto(`/app/chat/${conversation.id}`);
  await expect(button(page, t('chat.removeTopic'))).toBeVisible();
  await picture(page, 'chat-empty');

  await sendAs(member, conversation, 'https://example.org/maite/maqueta-grabada-en-directo-2027');
  await sendAs(peer, conversation, 'No, gracias');
  await peer.blockProfile({ params: { id: member.profile.id } });
  await textbox(page, t('chat.input')).fill('¿Seguro?');
  await button(page, t('common.send')).click();
  await expect(page.getByText(t('failures.cannot_message'))).toBeVisible();
  await picture(page, 'chat-refused');

  allow.offline();
  await page.context().setOffline(true);
  await expect(page.getByText(t('states.offline'), { exact: true })).toBeVisible();
  await button(page, t('common.retry')).click();
  await expect(page.getByText(t('failures.unreachable'))).toBeVisible();
  await picture(page, 'chat-offline');
  await button(page, t('common.delete')).click();
  await page.context().setOffline(false);

  await button(page, t('common.more')).click();
  await button(page, t('blocks.block')).click();
  const dialog = page.getByRole('dialog', { name: t('blocks.confirmTitle', { name: LONG_NAME }) });
  await picture(page, 'chat-block-dialog');
  await button(dialog, t('blocks.block')).click();
  await expect(page.getByText(t('blocks.blockedByYou'))).toBeVisible();
  await picture(page, 'chat-blocked');

  await page.goto('/app/settings/blocked');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await picture(page, 'chat-blocked-people');
  await button(page, t('blocks.unblockNamed', { name: LONG_NAME })).click();
  await expect(page.getByText(t('blocks.empty.title'))).toBeVisible();
  await picture(page, 'chat-blocked-people-empty');
});
