import type { Page, PageQuery, ProfileSummary } from '@tarima/contract';
import { noBlockSql } from '../access/people';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { ownerOf } from '../profiles/owner';
import { loadSummaries } from '../profiles/summaries';
import { FollowRow } from './follow.entity';

/** The end of a follow that the given profile is at, and the end that is listed. */
const ENDS = {
  followers: { given: 'followed_profile_id', listed: 'follower_profile_id' },
  following: { given: 'follower_profile_id', listed: 'followed_profile_id' },
} as const;

interface FollowQuery extends PageQuery {
  readonly viewerId: string;
  readonly profileId: string;
}

/** Leaves out suspended members, and those with whom the viewer has a block. */
export async function listFollows(
  context: Context,
  list: keyof typeof ENDS,
  { viewerId, profileId, ...pageQuery }: FollowQuery,
): Promise<Page<ProfileSummary>> {
  await ownerOf(context.db, profileId);
  const { given, listed } = ENDS[list];
  const follows = context.db
    .createQueryBuilder(FollowRow, 'follow')
    .where({ [given]: profileId })
    .andWhere(
      `(SELECT NOT listed.hidden AND ${noBlockSql(':viewerId', 'listed.user_id')}
        FROM profiles listed WHERE listed.id = follow.${listed})`,
      { viewerId },
    );

  const page = await pageByTime(context.pool, follows, pageQuery, { tie: listed });
  const ids = page.items.map((row) => row[listed]);
  const summaries = await loadSummaries(context, ids);
  return { ...page, items: ids.flatMap((id) => summaries.get(id) ?? []) };
}
