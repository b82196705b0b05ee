import { onTestFinished } from 'vitest';
import { accepted, connectSocket } from '../../dev/sockets';

/**
 * One of a member's devices, connected until the test ends. `heard(event)` lists what has come so
 * far, so use it with `expect.poll`.
 */
export async function device({ url }, { token }, options) {
  const socket = await connectSocket(url, token, options);
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const ask = (event, { id }, input) =>
    accepted(socket.emitWithAck(event, { conversation_id: id, ...input }));
  return {
    socket,
    events,
    heard: (event) => events.filter(({ name }) => name === event).map(({ payload }) => payload),
    /** Takes the message's text, or its fields. */
    async send(conversation, content) {
      const input = typeof content === 'string' ? { body: content } : content;
      return (await ask('message:send', conversation, input)).message;
    },
    read: (conversation, seq) => ask('message:read', conversation, { seq }),
  };
}

/** A member with a connected `phone`. */
export async function online(server, profileInput) {
  const member = await server.member(profileInput);
  return { ...member, phone: await device(server, member) };
}

export const openWith = (client, profile, post) =>
  client.openConversation({ body: { profile_id: profile.id, post_id: post?.id } });

/** Two connected members and their conversation, which `ana` has opened. */
export async function chatting(server) {
  const ana = await online(server, { type: 'band', display_name: 'Ana y los Ecos' });
  const ben = await online(server, { type: 'dj', display_name: 'DJ Ben' });
  const chat = await openWith(ana, ben.profile);
  return { ana, ben, chat, params: { id: chat.id } };
}

export const CANNOT_MESSAGE = { code: 'cannot_message', message: "You can't message this user" };
