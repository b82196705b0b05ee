import type { Backlog, ConsoleSummary } from '@tarima/contract';
import type { EntityManager, EntityTarget } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { ReportCaseRow } from '../reports/report-case.entity';
import { summariseQueue } from '../review/queue';
import { TicketRow } from '../support/ticket.entity';

async function backlogOf(
  db: EntityManager,
  table: EntityTarget<ReportCaseRow | TicketRow>,
): Promise<Backlog> {
  const open = await db
    .createQueryBuilder(table, 'item')
    .select(['count(*)::integer AS count', 'min(created_at) AS oldest_at'])
    .where({ status: 'open' })
    .getRawOne<{ count: number; oldest_at: Date | null }>();
  return { count: open?.count ?? 0, oldest_at: open?.oldest_at?.toISOString() ?? null };
}

export async function summariseConsole(db: EntityManager): Promise<ConsoleSummary> {
  const [{ count, oldest_at }, reports, tickets, suspended_count] = await Promise.all([
    summariseQueue(db),
    backlogOf(db, ReportCaseRow),
    backlogOf(db, TicketRow),
    db.countBy(UserRow, { status: 'suspended' }),
  ]);
  return { posts: { count, oldest_at }, reports, tickets, suspended_count };
}
