import { accepted, connectSocket } from '../../dev/sockets';
import { test as base } from '.';
import { getTranslator } from './language';
import { button, group, textbox } from './locators';

/** The prefix of the frame with which the server accepts a handshake. */
const SOCKET_IO_CONNECT = '40';

export const test = base.extend({
  /** `sendAs(person, conversation, ...contents)` sends texts or message fields without a browser. */
  sendAs: ({ server }, provide) =>
    provide(async (person, conversation, ...contents) => {
      const socket = await connectSocket(server.url, person.token);
      for (const content of contents) {
        const fields = typeof content === 'string' ? { body: content } : content;
        await accepted(
          socket.emitWithAck('message:send', { conversation_id: conversation.id, ...fields }),
        );
      }
      socket.disconnect();
    }),

  /** Two members, and the empty conversation that `ana` has opened with `ben`. */
  pair: async ({ people }, provide) => {
    const ana = await people.member({ type: 'band', display_name: 'Ana y los Ecos' });
    const ben = await people.member({ type: 'dj', display_name: 'DJ Ben' });
    const conversation = await ana.openConversation({ body: { profile_id: ben.profile.id } });
    await provide({ ana, ben, conversation, threadPath: `/chat/${conversation.id}` });
  },

  /** Like `open`, with a proxy in front of the page's socket through which a test loses frames. */
  openWithProxy: ({ newDevice }, provide) =>
    provide(async (route, options) => {
      const page = await (await newDevice(options)).newPage();
      const proxy = { isDown: false, shouldDrop: (_frame) => false, connection: null };
      await page.routeWebSocket(/socket\.io/, (client) => {
        if (proxy.isDown) return client.close();
        client.connectToServer().onMessage((frame) => {
          if (frame.startsWith(SOCKET_IO_CONNECT)) proxy.connection = client;
          if (!proxy.shouldDrop(frame)) client.send(frame);
        });
      });
      await page.goto(`/app${route}`);
      await base.expect.poll(() => proxy.connection !== null).toBe(true);
      return { page, proxy };
    }),
});

export async function sendText(page, text) {
  const t = getTranslator(page);
  await textbox(page, t('chat.input')).fill(text);
  await button(page, t('common.send')).click();
}

const getMessageList = (page) => group(page, getTranslator(page)('chat.messages'));

export const getBubble = (page, text) =>
  getMessageList(page)
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) });

/** The texts that match `pattern`, from top to bottom. Recycled rows are not in DOM order. */
export const getTextsInOrder = (page, pattern) =>
  getMessageList(page)
    .getByText(pattern)
    .evaluateAll((nodes) =>
      nodes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((node) => node.textContent),
    );
