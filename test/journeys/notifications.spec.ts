import { expect } from '../browser';
import { getBubble, test } from '../browser/chat';
import { button } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { pendingPost } from '../support/posts';

const getRow = (page, text) => page.getByRole('button', { name: text });
const followMember = (follower, { profile }) =>
  follower.followProfile({ params: { id: profile.id } });

test('acceptance check 4: an approved post reaches its follower’s Feed and notifies its author', async ({
  people,
  open,
}) => {
  const author = await people.member();
  const follower = await people.member();
  await followMember(follower, author);
  await author.readNotifications({ body: {} });
  await pendingPost(author, 'photo', { body: 'Live at the harbour' });
  const authorPage = await open('/', { as: author });
  await expect(authorPage.getByText('In review', { exact: true })).toBeVisible();

  const adminPage = await open('/admin/queue', { as: await people.admin() });
  await button(adminPage, 'Approve').click();

  await expect(authorPage.getByText('In review', { exact: true })).toBeHidden();
  await button(authorPage, 'Notifications, 1 unread').click();
  await expect(getRow(authorPage, 'Your post was approved')).toContainText('Live at the harbour');
  const followerPage = await open('/', { as: follower });
  await expect(followerPage.getByText('Live at the harbour')).toBeVisible();
});

test('likes on one post arrive live as one notification that opens the post', async ({
  people,
  open,
}) => {
  const author = await people.member();
  const post = await (await createReviewer(people)).publish(author, 'text');
  const page = await open('/notifications', { as: author });
  await expect(getRow(page, 'Your post was approved')).toBeVisible();

  for (const display_name of ['Ane', 'Iker', 'Maite']) {
    const fan = await people.member({ type: 'fan', display_name });
    await fan.likePost({ params: { id: post.id } });
  }
  await expect(getRow(page, 'liked your post')).toHaveText([/Maite and 2 others liked your post/]);
  await getRow(page, 'liked your post').click();

  await expect(page).toHaveURL(`/app/post/${post.id}`);
  await expect.poll(() => author.countUnreadNotifications()).toEqual({ unread_count: 1 });
});

test('a rejection gives its reason', async ({ people, open }) => {
  const author = await people.member();
  const { reject } = await createReviewer(people);
  await reject(await pendingPost(author, 'text'), 'off_topic');

  const page = await open('/notifications', { as: author });

  await expect(getRow(page, 'Your post was rejected')).toContainText('Not about music');
});

test('a support reply opens the member’s tickets', async ({ people, open }) => {
  const member = await people.member();
  const admin = await people.admin();
  const ticket = await member.createTicket({
    body: { subject: 'My town', message: 'My town is not in the list.' },
  });
  await admin.replyToTicket({
    params: { id: ticket.id },
    body: { admin_reply: 'Type it in full.' },
  });
  const page = await open('/notifications', { as: member });

  await getRow(page, 'Support has answered you').click();

  await expect(page.getByText('Type it in full.')).toBeVisible();
});

test('a message raises the bell, and its notification opens the thread', async ({
  pair,
  open,
  sendAs,
}) => {
  const page = await open('/', { as: pair.ben });
  await expect(button(page, 'Notifications')).toBeVisible();

  await sendAs(pair.ana, pair.conversation, 'One', 'Two');
  await button(page, 'Notifications, 1 unread').click();
  await getRow(page, 'Ana y los Ecos sent you 2 messages').click();

  await expect(getBubble(page, 'Two')).toBeVisible();
  await expect.poll(() => pair.ben.countUnreadNotifications()).toEqual({ unread_count: 0 });
});

test('Mark all as read clears the bell', async ({ pair, open, sendAs }) => {
  await followMember(pair.ana, pair.ben);
  await sendAs(pair.ana, pair.conversation, 'Hello');
  const page = await open('/', { as: pair.ben });
  await button(page, 'Notifications, 2 unread').click();
  await expect(getRow(page, /^Unread/)).toHaveCount(2);

  await button(page, 'Mark all as read').click();

  await expect(getRow(page, /^Unread/)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a kind that is switched off in Settings no longer notifies', async ({ pair, open }) => {
  const page = await open('/settings', { as: pair.ben });
  await page.getByRole('button', { name: 'Choose what you hear about' }).click();

  await page.getByRole('switch', { name: 'New followers' }).click();
  await page.getByRole('switch', { name: 'E-mail reminder' }).click();
  await expect
    .poll(() => pair.ben.getNotificationToggles())
    .toMatchObject({ follow: false, unread_message_email: false, like: true });
  await followMember(pair.ana, pair.ben);

  await expect(page.getByRole('switch', { name: 'New followers' })).not.toBeChecked();
  expect(await pair.ben.countUnreadNotifications()).toEqual({ unread_count: 0 });
});

/** Runs in the page. Headless Chromium displays no notifications, so this records them. */
function recordNotifications() {
  window.displayedNotifications = [];
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title, { body }) {
      super();
      window.displayedNotifications.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

test('a browser notification announces a message, and a click opens its thread', async ({
  pair,
  newDevice,
  sendAs,
}) => {
  const page = await (await newDevice({ as: pair.ben })).newPage();
  await page.addInitScript(recordNotifications);
  const initialSync = page.waitForResponse(/notifications\?unread=true/);
  await page.goto('/app/');
  await initialSync;

  await sendAs(pair.ana, pair.conversation, 'Doors at nine');
  await expect
    .poll(() =>
      page.evaluate(() => window.displayedNotifications.map(({ title, body }) => [title, body])),
    )
    .toEqual([['Ana y los Ecos sent you a message', 'Doors at nine']]);
  await page.evaluate(() => window.displayedNotifications[0].dispatchEvent(new Event('click')));

  await expect(getBubble(page, 'Doors at nine')).toBeVisible();
});
