import { expect } from '../browser';
import { getBubble, sendText, test } from '../browser/chat';
import { button, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';

const CANNOT_MESSAGE = "You can't message this user";

async function blockFromMenu(page, name) {
  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await button(page.getByRole('dialog', { name: `Block ${name}?` }), 'Block').click();
  await expect(page.getByRole('status').getByText('You blocked this user')).toBeVisible();
}

test('acceptance check 10: a message from a listing arrives live with a badge, and a block refuses the next', async ({
  people,
  open,
}) => {
  const buyer = await people.member({ type: 'band', display_name: 'Ana y los Ecos' });
  const seller = await people.member({ type: 'dj', display_name: 'DJ Ben' });
  const { publish } = await createReviewer(people);
  const listing = await publish(seller, 'marketplace');
  const sellerPage = await open('/chats', { as: seller });
  await expect(sellerPage.getByText('No chats yet')).toBeVisible();

  const buyerPage = await open(`/post/${listing.id}`, { as: buyer });
  await button(buyerPage, 'Message seller').click();
  await sendText(buyerPage, 'Is it still for sale?');

  await expect(sellerPage.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await button(sellerPage, 'Ana y los Ecos, 1 unread: Is it still for sale?').click();
  await expect(getBubble(sellerPage, 'Is it still for sale?')).toBeVisible();
  await expect(button(sellerPage, 'About Fender Stratocaster')).toBeVisible();

  await blockFromMenu(sellerPage, 'Ana y los Ecos');
  await sendText(buyerPage, 'Hello?');

  await expect(buyerPage.getByText(CANNOT_MESSAGE)).toBeVisible();
  await expect(sellerPage.getByText('Hello?')).toBeHidden();
});

test('Retry delivers a refused message once the block is lifted', async ({ pair, open }) => {
  await pair.ben.blockProfile({ params: { id: pair.ana.profile.id } });
  const page = await open(pair.threadPath, { as: pair.ana });
  await sendText(page, 'Sorry about last night');
  await expect(page.getByText(CANNOT_MESSAGE)).toBeVisible();

  await pair.ben.unblockUser({ params: { id: pair.ana.user.id } });
  await button(page, 'Retry').click();

  await expect(
    getBubble(page, 'Sorry about last night').getByRole('img', { name: 'Sent' }),
  ).toBeVisible();
});

test('Unblock in a thread brings back the send box', async ({ pair, open }) => {
  await pair.ana.blockProfile({ params: { id: pair.ben.profile.id } });
  const page = await open(pair.threadPath, { as: pair.ana });
  await expect(button(page, 'Unblock')).toBeVisible();
  await expect(textbox(page, 'Write a message')).toBeHidden();

  await button(page, 'Unblock').click();

  await expect(textbox(page, 'Write a message')).toBeVisible();
});

test('blocking from a profile hides Message and Follow', async ({ pair, open }) => {
  const page = await open(`/profile/${pair.ben.profile.id}`, { as: pair.ana });
  await expect(button(page, 'Message')).toBeVisible();

  await blockFromMenu(page, 'DJ Ben');

  await expect(button(page, 'Message')).toBeHidden();
  await expect(button(page, 'Follow')).toBeHidden();
});

test('Settings lists blocked people and unblocks them', async ({ pair, open }) => {
  await pair.ana.blockProfile({ params: { id: pair.ben.profile.id } });
  const page = await open('/settings', { as: pair.ana });

  await page.getByRole('button', { name: 'Blocked people' }).click();
  await button(page, 'Unblock DJ Ben').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect((await pair.ana.listBlocks({ query: {} })).items).toEqual([]);
});

test('a thread with a deleted account stays readable and has no send box', async ({
  pair,
  open,
  sendAs,
}) => {
  await sendAs(pair.ben, pair.conversation, 'Goodbye');
  await pair.ben.deleteAccount({ body: { password: pair.ben.password } });

  const page = await open(pair.threadPath, { as: pair.ana });

  await expect(page.getByRole('heading', { name: 'Deleted account' })).toBeVisible();
  await expect(getBubble(page, 'Goodbye')).toBeVisible();
  await expect(page.getByText(CANNOT_MESSAGE)).toBeVisible();
  await expect(textbox(page, 'Write a message')).toBeHidden();
});
