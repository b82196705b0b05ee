import { z } from 'zod';
import { memberSchema } from '../console';
import { declareRoutes, idParams, pageOf, pageQuery } from '../core';
import { TICKET_STATUSES, ticketInputSchema, ticketReplySchema, ticketSchema } from './ticket';

const ticketWithMemberSchema = ticketSchema.extend({ member: memberSchema });
export type TicketWithMember = z.infer<typeof ticketWithMemberSchema>;

const ticketChange = {
  method: 'POST',
  access: 'admin',
  params: idParams,
  output: ticketSchema,
  rate: 'verdict',
} as const;

export const supportRoutes = declareRoutes({
  createTicket: {
    method: 'POST',
    path: '/support/tickets',
    access: 'account',
    summary: 'Writes to the support team',
    body: ticketInputSchema,
    output: ticketSchema,
    creates: true,
    rate: 'ticket',
  },
  listOwnTickets: {
    method: 'GET',
    path: '/support/tickets',
    access: 'account',
    summary: "The account's tickets with their replies, newest first",
    query: pageQuery,
    output: pageOf(ticketSchema),
  },
  listTickets: {
    method: 'GET',
    path: '/admin/tickets',
    access: 'admin',
    summary: "Everyone's tickets of one status: open ones oldest first, others newest first",
    query: pageQuery.extend({ status: z.enum(TICKET_STATUSES).default('open') }),
    output: pageOf(ticketWithMemberSchema),
  },
  replyToTicket: {
    ...ticketChange,
    path: '/admin/tickets/:id/reply',
    summary: 'Answers a ticket, or replaces the answer, and notifies its author',
    body: ticketReplySchema,
  },
  closeTicket: {
    ...ticketChange,
    path: '/admin/tickets/:id/close',
    summary: 'Closes a ticket, answered or not',
  },
});
