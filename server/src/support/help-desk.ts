import type { Page, PageQuery, Ticket, TicketStatus, TicketWithMember } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { presentMembers } from '../admin/members';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { findRows } from '../database/prepared';
import { transaction } from '../database/transaction';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../refusal';
import type { Reviewer } from '../review/verdicts';
import { presentTicket } from './present';
import { TicketRow } from './ticket.entity';

export async function listTickets(
  context: Context,
  { status, ...paging }: PageQuery & { status: TicketStatus },
): Promise<Page<TicketWithMember>> {
  const { db, pool } = context;
  const tickets = db.createQueryBuilder(TicketRow, 'ticket').where({ status });
  const page = await pageByTime(pool, tickets, paging, {
    direction: status === 'open' ? 'ASC' : 'DESC',
  });
  const userIds = page.items.map(({ user_id }) => user_id);
  const users = await findRows(context, UserRow, 'id', userIds);
  const members = await presentMembers(context, users);

  const items = page.items.flatMap((ticket) => {
    const member = members.find(({ id }) => id === ticket.user_id);
    return member ? { ...presentTicket(ticket), member } : [];
  });
  return { ...page, items };
}

async function decide(
  tx: EntityManager,
  admin_id: string,
  id: string,
  changes: Partial<TicketRow> & { status: 'answered' | 'closed' },
): Promise<Ticket> {
  const lock = { mode: 'for_no_key_update' } as const;
  const ticket = found(await tx.findOne(TicketRow, { where: { id }, lock }));
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');

  await tx.update(TicketRow, id, changes);
  await recordAction(tx, {
    admin_id,
    decision: changes.status,
    target_type: 'ticket',
    target_id: id,
    member_id: ticket.user_id,
  });
  return presentTicket({ ...ticket, ...changes });
}

export function replyToTicket(
  { db, live, adminId }: Reviewer,
  id: string,
  admin_reply: string,
): Promise<Ticket> {
  return transaction(db, async (tx) => {
    const answer = { status: 'answered', admin_reply, answered_at: new Date() } as const;
    const ticket = await decide(tx, adminId, id, answer);
    await notify(tx, live, { kind: 'ticket_answered', user_id: ticket.user_id, ref_id: id });
    return ticket;
  });
}

export function closeTicket({ db, adminId }: Reviewer, id: string): Promise<Ticket> {
  return transaction(db, (tx) => decide(tx, adminId, id, { status: 'closed' }));
}
