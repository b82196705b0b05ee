import { supportRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { closeTicket, listTickets, replyToTicket } from './help-desk';
import { listOwnTickets, loadTicket, openTicket } from './own-tickets';
import { TicketRow } from './ticket.entity';

export const support = defineFeature(supportRoutes, {
  entities: [TicketRow],
  handlers: (context) => ({
    createTicket: async ({ caller, body, once }) =>
      loadTicket(context.db, await once((tx) => openTicket(tx, caller, body))),
    listOwnTickets: ({ caller, query }) => listOwnTickets(context, caller.user_id, query),
    listTickets: ({ query }) => listTickets(context, query),
    replyToTicket: ({ caller, params, body }) =>
      replyToTicket({ ...context, adminId: caller.user_id }, params.id, body.admin_reply),
    closeTicket: ({ caller, params }) =>
      closeTicket({ ...context, adminId: caller.user_id }, params.id),
  }),
});
