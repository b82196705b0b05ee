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
import { isActiveSql } from '../access/people';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { CONSOLE, loadPosts } from '../posts/load-posts';
import { PostRow } from '../posts/post.entity';

const STARTS_SOON = `post.kind = 'concert' AND (
  SELECT starts_at > :cutoff AND starts_at <= :soon FROM concerts WHERE post_id = post.id)`;

/** A suspended member's posts wait outside the queue until the member is restored. */
function waiting(db: EntityManager): SelectQueryBuilder<PostRow> {
  return db
    .createQueryBuilder(PostRow, 'post')
    .where(`post.status = 'pending' AND ${isActiveSql('post.user_id')}`)
    .setParameters({
      cutoff: concertCutoff(),
      soon: dayjs().add(CONCERT_SOON_HOURS, 'hour').toDate(),
    });
}

export async function listQueue(
  context: Context,
  { concerts_soon, ...paging }: PageQuery & { readonly concerts_soon?: boolean },
): Promise<Page<Post>> {
  const queue = waiting(context.db).select(['post.id', 'post.submitted_at']);
  if (concerts_soon) queue.andWhere(STARTS_SOON);
  const page = await pageByTime(queue, paging, { time: 'submitted_at', direction: 'ASC' });
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await loadPosts(context, CONSOLE, ids) };
}

export async function summariseQueue(db: EntityManager): Promise<QueueSummary> {
  const {
    count = 0,
    oldest,
    concerts_soon = 0,
  } = (await waiting(db)
    .select('count(*)::integer', 'count')
    .addSelect('min(post.submitted_at)', 'oldest')
    .addSelect(`(count(*) FILTER (WHERE ${STARTS_SOON}))::integer`, 'concerts_soon')
    .getRawOne<{ count: number; oldest: Date | null; concerts_soon: number }>()) ?? {};
  return { count, oldest_at: oldest?.toISOString() ?? null, concerts_soon };
}
