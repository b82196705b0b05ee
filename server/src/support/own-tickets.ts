import type { Page, PageQuery, Ticket, TicketInput } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../accounts/caller';
import { lockCaller } from '../accounts/users';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { found } from '../refusal';
import { presentTicket } from './present';
import { TicketRow } from './ticket.entity';

export async function openTicket(
  tx: EntityManager,
  caller: Caller,
  input: TicketInput,
): Promise<string> {
  const user = await lockCaller(tx, caller);
  const ticket = tx.create(TicketRow, { ...input, user_id: user.id });
  await tx.insert(TicketRow, ticket);
  return ticket.id;
}

export async function loadTicket(db: EntityManager, id: string): Promise<Ticket> {
  return presentTicket(found(await db.findOneBy(TicketRow, { id })));
}

export async function listOwnTickets(
  { db, pool }: Context,
  user_id: string,
  paging: PageQuery,
): Promise<Page<Ticket>> {
  const own = db.createQueryBuilder(TicketRow, 'ticket').where({ user_id });
  const page = await pageByTime(pool, own, paging);
  return { ...page, items: page.items.map(presentTicket) };
}
