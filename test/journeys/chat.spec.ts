import { expect } from '../browser';
import { getBubble, sendText, test } from '../browser/chat';
import { createJpegFile, pickFromLibrary } from '../browser/composer';
import { button, group, radio, textbox } from '../browser/locators';

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Take ${index + 1}`);

async function scrollUpTo(page, text) {
  await group(page, 'Messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, text)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('Message on a profile starts a thread whose first message carries the profile', async ({
  people,
  open,
}) => {
  const ana = await people.member();
  const ben = await people.member({ type: 'dj', display_name: 'DJ Ben' });
  const page = await open(`/profile/${ben.profile.id}`, { as: ana });

  await button(page, 'Message').click();
  await sendText(page, 'Are you free on Friday?');

  await expect(button(group(page, 'Messages'), 'About DJ Ben')).toBeVisible();
  await expect(button(page, 'Remove this card')).toBeHidden();
});

test('a removed card is not sent', async ({ pair, open }) => {
  const page = await open(pair.threadPath, { as: pair.ana });
  await button(page, 'Remove this card').click();
  await expect(button(page, 'About DJ Ben')).toBeHidden();

  await sendText(page, 'Hello');

  await expect(getBubble(page, 'Hello')).toBeVisible();
  await expect(button(page, 'About DJ Ben')).toBeHidden();
});

test('a profile with contact-in-app off has no Message button', async ({ people, open }) => {
  const ben = await people.member({ contact_in_app: false });
  const page = await open(`/profile/${ben.profile.id}`, { as: await people.member() });

  await expect(button(page, 'Follow')).toBeVisible();
  await expect(button(page, 'Message')).toBeHidden();
});

test('a message turns from sent to read when the peer opens the thread', async ({ pair, open }) => {
  const page = await open(pair.threadPath, { as: pair.ana });
  await sendText(page, 'Soundcheck at six');
  const bubble = getBubble(page, 'Soundcheck at six');
  await expect(bubble.getByRole('img', { name: 'Sent' })).toBeVisible();

  await open(pair.threadPath, { as: pair.ben });

  await expect(bubble.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a picture arrives live and opens in the viewer', async ({ pair, open }) => {
  const sender = await open(pair.threadPath, { as: pair.ana });
  const recipient = await open(pair.threadPath, { as: pair.ben });
  await expect(recipient.getByText('No messages yet')).toBeVisible();

  await pickFromLibrary(sender, 'Send a photo', await createJpegFile({ width: 640, height: 480 }));

  const photo = button(recipient, 'Open photo');
  await expect(photo.locator('img[src*="signature="]')).toHaveJSProperty('naturalWidth', 640);
  await photo.click();
  await expect(recipient.getByRole('dialog').locator('img[src*="signature="]')).toBeVisible();
});

test('reading on one device clears the badges on another', async ({ pair, open, sendAs }) => {
  const tablet = await open('/chats', { as: pair.ben });
  await expect(tablet.getByText('No chats yet')).toBeVisible();
  await sendAs(pair.ana, pair.conversation, 'One', 'Two');
  await expect(button(tablet, 'Ana y los Ecos, 2 unread: Two')).toBeVisible();
  await expect(tablet.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();

  await open(pair.threadPath, { as: pair.ben });

  await expect(button(tablet, 'Ana y los Ecos: Two')).toBeVisible();
  await expect(tablet.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a message sent on one device appears on another', async ({ pair, open }) => {
  const tablet = await open('/chats', { as: pair.ana });
  await expect(button(tablet, 'DJ Ben: No messages yet')).toBeVisible();

  await sendText(await open(pair.threadPath, { as: pair.ana }), 'On my way');

  await expect(button(tablet, 'DJ Ben: You: On my way')).toBeVisible();
});

test('a long thread opens at its end and loads older messages on scroll', async ({
  pair,
  open,
  sendAs,
}) => {
  await sendAs(pair.ana, pair.conversation, ...createTexts(75));
  const page = await open(pair.threadPath, { as: pair.ben });
  await expect(getBubble(page, 'Take 75')).toBeInViewport();

  await scrollUpTo(page, 'Take 1');

  await button(page, 'Go to the latest message').click();
  await expect(getBubble(page, 'Take 75')).toBeInViewport();
});

test('a full thread follows the messages that arrive', async ({ pair, open, sendAs }) => {
  const texts = createTexts(40);
  await sendAs(pair.ana, pair.conversation, texts[0]);
  const page = await open(pair.threadPath, { as: pair.ben });
  await expect(getBubble(page, 'Take 1')).toBeVisible();

  await sendAs(pair.ana, pair.conversation, ...texts.slice(1));

  await expect(getBubble(page, 'Take 40')).toBeInViewport({ ratio: 0.9 });
});

test('a message that arrives does not move a reader of older ones', async ({
  pair,
  open,
  sendAs,
}) => {
  await sendAs(pair.ana, pair.conversation, ...createTexts(30));
  const page = await open(pair.threadPath, { as: pair.ben });
  await expect(getBubble(page, 'Take 30')).toBeInViewport();
  await scrollUpTo(page, 'Take 1');

  await sendAs(pair.ana, pair.conversation, 'Take 31');
  await expect.poll(() => pair.ben.getInbox()).toMatchObject({ unread_count: 0 });

  await expect(getBubble(page, 'Take 1')).toBeInViewport();
});

test('the latest message stays in view when the send box grows', async ({ pair, open, sendAs }) => {
  await sendAs(pair.ana, pair.conversation, ...createTexts(3));
  const page = await open(pair.threadPath, { as: pair.ana });
  await expect(getBubble(page, 'Take 3')).toBeInViewport();

  await textbox(page, 'Write a message').fill('Drums\nBass\nGuitar\nKeys\nVocals');

  await expect(getBubble(page, 'Take 3')).toBeInViewport({ ratio: 0.9 });
});

test('unsent text survives a restart and shows in the list as a draft', async ({ pair, open }) => {
  const page = await open(pair.threadPath, { as: pair.ana });
  await textbox(page, 'Write a message').fill('About the fee');

  await page.goto('/app/chats');
  await button(page, 'DJ Ben: Draft: About the fee').click();

  await expect(textbox(page, 'Write a message')).toHaveValue('About the fee');
});

test('a received message can be reported', async ({ pair, open, sendAs, server }) => {
  await sendAs(pair.ana, pair.conversation, 'Buy followers now');
  const page = await open(pair.threadPath, { as: pair.ben });

  await getBubble(page, 'Buy followers now').click();
  await button(page, 'Report').click();
  await radio(page, 'Spam').click();
  await button(page, 'Send report').click();

  await expect(page.getByText('Thank you. The team will look at it')).toBeVisible();
  expect(await server.sql('SELECT target_type FROM report_cases')).toEqual([
    { target_type: 'message' },
  ]);
});
