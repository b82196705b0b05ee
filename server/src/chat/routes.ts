import { chatRoutes, newMessageSchema, readingSchema } from '@tarima/contract';
import { defineFeature } from '../feature';
import { answerInOrder } from '../live/answer';
import { ConversationRow } from './conversation.entity';
import { getInbox, getThread, listConversations } from './conversations';
import { listMessages } from './history';
import { markRead } from './mark-read';
import { MessageRow } from './message.entity';
import { dropNextAbout, openConversation } from './open';
import { sendMessage } from './send';
import { SideRow } from './side.entity';
import { announceUnreadMessages, unreadMessagesMail } from './unread-mail';

export const chat = defineFeature(chatRoutes, {
  entities: [ConversationRow, SideRow, MessageRow],
  jobs: [announceUnreadMessages, unreadMessagesMail],
  handlers: (context) => ({
    getInbox: ({ caller }) => getInbox(context, caller.user_id),
    listConversations: ({ caller, query }) => listConversations(context, caller.user_id, query),
    openConversation: async ({ caller, body, once }) => {
      const id = await once((tx) => openConversation(tx, caller, body));
      return getThread(context, caller.user_id, id);
    },
    getConversation: ({ caller, params }) => getThread(context, caller.user_id, params.id),
    dropNextAbout: async ({ caller, params }) => {
      await dropNextAbout(context.db, caller.user_id, params.id);
      return getThread(context, caller.user_id, params.id);
    },
    listMessages: ({ caller, params, query }) =>
      listMessages(context, caller.user_id, params.id, query),
  }),
  onSocket(context, socket) {
    const { user_id } = socket.data;
    const answer = answerInOrder(context, socket);
    socket.on(
      'message:send',
      answer(newMessageSchema, 'message', async (input) => ({
        message: await sendMessage(context, user_id, input),
      })),
    );
    socket.on(
      'message:read',
      answer(readingSchema, 'reading', async (reading) => ({
        unread_count: await markRead(context, user_id, reading),
      })),
    );
  },
});
