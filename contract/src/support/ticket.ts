import { z } from 'zod';
import { id, line, text, timestamp } from '../core';

export const TICKET_LIMITS = {
  subject: { min: 1, max: 120 },
  message: { min: 1, max: 4000 },
} as const;

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const ticketInputSchema = z.object({
  subject: line(TICKET_LIMITS.subject),
  message: text(TICKET_LIMITS.message),
});
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const ticketReplySchema = z.object({ admin_reply: text(TICKET_LIMITS.message) });

export const ticketSchema = z
  .object({
    id,
    user_id: id,
    subject: z.string(),
    message: z.string(),
    status: z.enum(TICKET_STATUSES),
    admin_reply: z.string().nullable(),
    answered_at: timestamp.nullable(),
    created_at: timestamp,
  })
  .meta({ id: 'SupportTicket' });
export type Ticket = z.infer<typeof ticketSchema>;
