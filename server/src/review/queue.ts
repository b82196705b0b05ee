import {
  CONCERT_SOON_HOURS,
  concertCutoff,
  type Page,
  type PageQuery,
  type Post,
  type QueueSummary,
} from '@tarima/contract';
import dayjs from 'dayjs';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildNotSuspendedSql } from '../access/people';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { selectPrepared } from '../database/prepared';
import { CONSOLE, loadPosts } from '../posts/load-posts';
import { PostRow } from '../posts/post.entity';
import { found } from '../refusal';

const STARTS_SOON = `post.kind = 'concert' AND (
  SELECT starts_at > :cutoff AND starts_at <= :soon FROM concerts WHERE post_id = post.id)`;

/** A suspended member's posts wait outside the queue until the member is restored. */
function selectPendingPosts(db: EntityManager): SelectQueryBuilder<PostRow> {
  return db
    .createQueryBuilder(PostRow, 'post')
    .where(`post.status = 'pending' AND ${buildNotSuspendedSql('post.user_id')}`)
    .setParameters({
      cutoff: concertCutoff(),
      soon: dayjs().add(CONCERT_SOON_HOURS, 'hour').toDate(),
    });
}

export async function listQueue(
  context: Context,
  { concerts_soon, ...paging }: PageQuery & { readonly concerts_soon?: boolean },
): Promise<Page<Post>> {
  const queue = selectPendingPosts(context.db);
  if (concerts_soon) queue.andWhere(STARTS_SOON);
  const page = await pageByTime(context.pool, queue, paging, {
    time: 'submitted_at',
    direction: 'ASC',
  });
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await loadPosts(context, CONSOLE, ids) };
}

export async function summariseQueue({ db, pool }: Context): Promise<QueueSummary> {
  const totals = selectPendingPosts(db)
    .select('count(*)::integer', 'count')
    .addSelect('min(post.submitted_at)', 'oldest_at')
    .addSelect(`(count(*) FILTER (WHERE ${STARTS_SOON}))::integer`, 'concerts_soon');
  type Row = Omit<QueueSummary, 'oldest_at'> & { oldest_at: Date | null };
  const [row] = await selectPrepared<Row>(pool, totals);
  const { oldest_at, ...counts } = found(row);
  return { ...counts, oldest_at: oldest_at?.toISOString() ?? null };
}
