import type { Report, ReportInput, ReportTarget } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { isSharedSql } from '../access/posts';
import { found, Refusal } from '../refusal';
import { ReportCaseRow } from './report-case.entity';
import { ReportRow } from './report.entity';

// Blocks never stand in the way of a report, so a post is judged as for a viewer who has none.
const IS_OUT = isSharedSql('post', 'NULL');

/** Selects the user and profile behind `asked.target_id`, if `asked.reporter_id` can have seen it. */
const AUTHOR_SQL: Record<ReportTarget, string> = {
  post: `SELECT user_id, profile_id FROM posts post WHERE id = asked.target_id AND ${IS_OUT}`,
  comment: `SELECT comment.user_id, comment.profile_id
    FROM comments comment JOIN posts post ON post.id = comment.post_id
    WHERE comment.id = asked.target_id AND (${IS_OUT} OR post.user_id = asked.reporter_id)`,
  profile: 'SELECT user_id, id FROM profiles WHERE id = asked.target_id AND NOT hidden',
  message: `SELECT sender_id, peer_profile_id
    FROM messages JOIN conversation_sides side USING (conversation_id)
    WHERE id = asked.target_id AND side.user_id = asked.reporter_id`,
  rating: 'SELECT rater_user_id, rater_profile_id FROM ratings WHERE id = asked.target_id',
};

type Author = Pick<ReportCaseRow, 'member_id' | 'author_id'>;

/** Adds to the target's open case. A second report by the same member replaces their reason. */
export async function fileReport(
  tx: EntityManager,
  reporter_id: string,
  { target_type, target_id, reason }: ReportInput,
): Promise<string> {
  const [author] = await tx.query<Author[]>(
    `SELECT author.* FROM (VALUES ($1::uuid, $2::uuid)) asked (target_id, reporter_id),
       LATERAL (${AUTHOR_SQL[target_type]}) author (member_id, author_id)`,
    [target_id, reporter_id],
  );
  if (found(author).member_id === reporter_id) throw new Refusal('forbidden');

  const openCase = tx.create(ReportCaseRow, {
    ...author,
    target_type,
    target_id,
    [`${target_type}_id`]: target_id,
  });
  await tx.upsert(ReportCaseRow, openCase, {
    conflictPaths: ['target_id'],
    indexPredicate: `status = 'open'`,
  });
  const report = tx.create(ReportRow, { case_id: openCase.id, reporter_id, reason });
  await tx.upsert(ReportRow, report, ['case_id', 'reporter_id']);
  return report.id;
}

export async function loadReport(db: EntityManager, id: string): Promise<Report> {
  const { case_id, reporter_id, reason } = found(await db.findOneBy(ReportRow, { id }));
  const { target_type, target_id, status } = found(
    await db.findOneBy(ReportCaseRow, { id: case_id }),
  );
  return { id, reporter_id, target_type, target_id, reason, status };
}
