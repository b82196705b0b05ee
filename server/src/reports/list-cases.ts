import type { Page, PageQuery, ReportCase } from '@tarima/contract';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { findRows, prepared } from '../database/prepared';
import { loadSummaries } from '../profiles/summaries';
import { ReportCaseRow } from './report-case.entity';
import { loadReportedContent } from './reported-content';

const REASONS_SHOWN = 10;

interface Tally {
  case_id: string;
  reason: string;
  count: number;
}

const TALLIES = `
  SELECT case_id, reason, count(*)::integer FROM reports WHERE case_id = ANY($1)
  GROUP BY case_id, reason ORDER BY count DESC, reason`;

export async function listCases(context: Context, paging: PageQuery): Promise<Page<ReportCase>> {
  const { db, pool } = context;
  const open = db.createQueryBuilder(ReportCaseRow, 'open_case').where(`status = 'open'`);
  const { items: rows, next_cursor } = await pageByTime(pool, open, paging, { direction: 'ASC' });

  const caseIds = rows.map(({ id }) => id);
  const authorIds = rows.flatMap(({ author_id }) => author_id ?? []);
  const memberIds = rows.map(({ member_id }) => member_id);
  const [contents, authors, tallies, members] = await Promise.all([
    loadReportedContent(context, rows),
    loadSummaries(context, authorIds),
    prepared<Tally>(pool, TALLIES, [caseIds]),
    findRows(context, UserRow, 'id', memberIds),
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
      member: { id: member.id, status: member.status },
      author: authors.get(author_id ?? '') ?? null,
      report_count: reasons.reduce((sum, { count }) => sum + count, 0),
      reasons: reasons.slice(0, REASONS_SHOWN).map(({ reason, count }) => ({ reason, count })),
      created_at: created_at.toISOString(),
    };
  });
  return { items, next_cursor };
}
