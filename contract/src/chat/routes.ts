import { z } from 'zod';
import { declareRoutes, id, idParams, pageOf, pageQuery, problem, queryNumber } from '../core';
import { conversationSchema, inboxSchema, threadSchema } from './conversation';
import { messageSchema, seqSchema } from './message';

const openingSchema = z.object({ profile_id: id, post_id: id.nullish() });
export type Opening = z.infer<typeof openingSchema>;

const messagesQuery = pageQuery
  .extend({ before: queryNumber(seqSchema).optional(), after: queryNumber(seqSchema).optional() })
  .refine(({ before, after }) => before === undefined || after === undefined, {
    ...problem('invalid'),
    path: ['before'],
  });
export type MessagesQuery = z.output<typeof messagesQuery>;

export const chatRoutes = declareRoutes({
  getInbox: {
    method: 'GET',
    path: '/inbox',
    access: 'member',
    summary: 'How many messages are unread in all, and when the latest was sent',
    output: inboxSchema,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'member',
    summary: 'Your conversations, the latest first',
    query: pageQuery,
    output: pageOf(conversationSchema),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    access: 'profile',
    summary: 'Gives your one conversation with a profile’s owner, to write about it or its post',
    body: openingSchema,
    output: threadSchema,
    creates: true,
    rate: 'conversation',
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'member',
    summary: 'One of your conversations',
    params: idParams,
    output: threadSchema,
  },
  dropNextAbout: {
    method: 'DELETE',
    path: '/conversations/:id/next-about',
    access: 'member',
    summary: 'Lets your next message go without its card',
    params: idParams,
    output: threadSchema,
    rate: 'conversation',
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: 'Messages, newest first or, to catch up `after` a `seq`, oldest first',
    params: idParams,
    query: messagesQuery,
    output: pageOf(messageSchema),
  },
});
