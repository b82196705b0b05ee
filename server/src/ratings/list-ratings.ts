import type { Page, PageQuery, ProfileSummary, Rating } from '@tarima/contract';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { ownerOf } from '../profiles/owner';
import { loadSummaries } from '../profiles/summaries';
import { RatingRow } from './rating.entity';

function presentRating(row: RatingRow, author: ProfileSummary): Rating {
  return {
    id: row.id,
    rater_user_id: row.rater_user_id,
    rated_profile_id: row.rated_profile_id,
    stars: row.stars,
    text: row.text,
    author,
    created_at: row.created_at.toISOString(),
    updated_at: row.updated_at.toISOString(),
  };
}

/** Ratings stay across a block. A suspended member's still count, but are not listed. */
export async function listRatings(
  context: Context,
  profileId: string,
  pageQuery: PageQuery,
): Promise<Page<Rating>> {
  await ownerOf(context.db, profileId);
  const ratings = context.db
    .createQueryBuilder(RatingRow, 'rating')
    .where({ rated_profile_id: profileId })
    .andWhere('(SELECT NOT hidden FROM profiles WHERE profiles.id = rating.rater_profile_id)');

  const page = await pageByTime(context.pool, ratings, pageQuery);
  const authorIds = page.items.map((row) => row.rater_profile_id);
  const authors = await loadSummaries(context, authorIds);
  const items = page.items.flatMap((row) => {
    const author = authors.get(row.rater_profile_id);
    return author ? presentRating(row, author) : [];
  });
  return { ...page, items };
}
