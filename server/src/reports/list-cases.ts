import type { Page, PageQuery, ReportCase } from '@tarima/contract';
import { In, type EntityManager } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { loadSummaries } from '../profiles/summaries';
import { ReportCaseRow } from './report-case.entity';
import { ReportRow } from './report.entity';
import { loadReportedContent } from './reported-content';

const REASONS_SHOWN = 10;

interface Tally {
  case_id: string;
  reason: string;
  count: number;
}

function tallyReasons(db: EntityManager, caseIds: string[]): Promise<Tally[]> {
  return db
    .createQueryBuilder(ReportRow, 'report')
    .select(['case_id', 'reason', 'count(*)::integer AS count'])
    .where({ case_id: In(caseIds) })
    .groupBy('case_id, reason')
    .orderBy({ count: 'DESC', reason: 'ASC' })
    .getRawMany<Tally>();
}

export async function listCases(context: Context, paging: PageQuery): Promise<Page<ReportCase>> {
  const { db } = context;
  const open = db.createQueryBuilder(ReportCaseRow, 'open_case').where({ status: 'open' });
  const { items: rows, next_cursor } = await pageByTime(open, paging, { direction: 'ASC' });

  const caseIds = rows.map(({ id }) => id);
  const authorIds = rows.flatMap(({ author_id }) => author_id ?? []);
  const [contents, authors, tallies, members] = await Promise.all([
    loadReportedContent(context, rows),
    loadSummaries(context, authorIds),
    tallyReasons(db, caseIds),
    db.find(UserRow, {
      select: { id: true, status: true },
      where: { id: In(rows.map(({ member_id }) => member_id)) },
    }),
  ]);

  const items = rows.flatMap(({ id, target_id, member_id, author_id, created_at }) => {
    const content = contents.get(target_id);
    const member = members.find((user) => user.id === member_id);
    if (!content || !member) return [];

    const reasons = tallies.filter(({ case_id }) => case_id === id);
    return {
      id,
      target_id,
      content,
      member,
      author: authors.get(author_id ?? '') ?? null,
      report_count: reasons.reduce((sum, { count }) => sum + count, 0),
      reasons: reasons.slice(0, REASONS_SHOWN).map(({ reason, count }) => ({ reason, count })),
      created_at: created_at.toISOString(),
    };
  });
  return { items, next_cursor };
}
