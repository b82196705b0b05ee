import type { Ticket } from '@tarima/contract';
import type { TicketRow } from './ticket.entity';

export function presentTicket({ answered_at, created_at, ...ticket }: TicketRow): Ticket {
  return {
    ...ticket,
    answered_at: answered_at?.toISOString() ?? null,
    created_at: created_at.toISOString(),
  };
}
