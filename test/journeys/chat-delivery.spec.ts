import { expect } from '../browser';
import { getBubble, getTextsInOrder, sendText, test } from '../browser/chat';
import { createJpegFile, pickFromLibrary } from '../browser/composer';
import { button, textbox } from '../browser/locators';

async function getStoredTexts({ ana, conversation }) {
  const { items } = await ana.listMessages({
    params: { id: conversation.id },
    query: { after: 0 },
  });
  return items.map(({ body }) => body);
}

test('messages missed while disconnected arrive after the reconnection', async ({
  pair,
  openWithProxy,
  sendAs,
}) => {
  await sendAs(pair.ana, pair.conversation, 'Take 1');
  const { page, proxy } = await openWithProxy(pair.threadPath, { as: pair.ben });
  await expect(getBubble(page, 'Take 1')).toBeVisible();

  proxy.isDown = true;
  await proxy.connection.close();
  await sendAs(pair.ana, pair.conversation, 'Take 2', 'Take 3');
  proxy.isDown = false;

  await expect.poll(() => getTextsInOrder(page, /^Take/)).toEqual(['Take 1', 'Take 2', 'Take 3']);
});

test('a lost event is fetched when the next one reveals the gap', async ({
  pair,
  openWithProxy,
  sendAs,
}) => {
  await sendAs(pair.ana, pair.conversation, 'Take 1');
  const { page, proxy } = await openWithProxy(pair.threadPath, { as: pair.ben });
  await expect(getBubble(page, 'Take 1')).toBeVisible();

  proxy.shouldDrop = (frame) => frame.includes('Take 2');
  await sendAs(pair.ana, pair.conversation, 'Take 2', 'Take 3');

  await expect.poll(() => getTextsInOrder(page, /^Take/)).toEqual(['Take 1', 'Take 2', 'Take 3']);
});

test('a message whose acknowledgement was lost is stored and shown once', async ({
  pair,
  openWithProxy,
}) => {
  const { page, proxy } = await openWithProxy(pair.threadPath, { as: pair.ana });
  await expect(button(page, 'Remove this card')).toBeVisible();
  proxy.shouldDrop = (frame) => frame.includes('Take 1');
  await sendText(page, 'Take 1');
  await expect.poll(() => getStoredTexts(pair)).toEqual(['Take 1']);

  await proxy.connection.close();
  proxy.shouldDrop = () => false;
  await sendText(page, 'Take 2');

  await expect.poll(() => getStoredTexts(pair)).toEqual(['Take 1', 'Take 2']);
  await expect.poll(() => getTextsInOrder(page, /^Take/)).toEqual(['Take 1', 'Take 2']);
});

test('messages written offline show Retry, and go out in order after a restart', async ({
  pair,
  open,
  allow,
}) => {
  allow.offline();
  const page = await open(pair.threadPath, { as: pair.ana });
  await expect(textbox(page, 'Write a message')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await sendText(page, 'Take 1');
  await sendText(page, 'Take 2');
  await expect(button(page, 'Retry')).toHaveCount(2);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/app/');

  await expect.poll(() => getStoredTexts(pair)).toEqual(['Take 1', 'Take 2']);
});

test('an unsent picture is shown and sent after a restart', async ({ pair, open, allow }) => {
  allow.refusal(500, '/media');
  const page = await open(pair.threadPath, { as: pair.ana });
  const json = { error: { code: 'internal', message: 'Internal error' } };
  await page.route('**/media', (route) => route.fulfill({ status: 500, json }));
  await pickFromLibrary(page, 'Send a photo', await createJpegFile({ width: 640, height: 480 }));
  await expect(button(page, 'Retry')).toBeVisible();

  const retryResponse = page.waitForResponse('**/media');
  await page.reload();
  await expect(page.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 640);
  // A reload during the automatic retry can abort it with a non-transient failure.
  await retryResponse;
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/media');
  await page.reload();

  const photo = button(page, 'Open photo').locator('img[src*="signature="]');
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
});

test('a thread that was never opened is readable after a restart without the server', async ({
  pair,
  openWithProxy,
  sendAs,
  allow,
}) => {
  allow.offline();
  await sendAs(pair.ana, pair.conversation, 'The door code is 4471', 'See you there');
  const { page, proxy } = await openWithProxy('/chats', { as: pair.ben });
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tarima.cache') ?? ''))
    .toContain('The door code');

  proxy.isDown = true;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await button(page, 'Ana y los Ecos, 2 unread: See you there').click();

  await expect(getBubble(page, 'The door code is 4471')).toBeVisible();
});

test('a device whose session is revoked returns to Welcome at once', async ({
  pair,
  openWithProxy,
  allow,
}) => {
  allow.refusal(401);
  const { page } = await openWithProxy('/chats', { as: pair.ana });
  await expect(button(page, 'DJ Ben: No messages yet')).toBeVisible();

  await pair.ana.signOutEverywhere();

  await expect(button(page, 'Continue with e-mail')).toBeVisible();
});
