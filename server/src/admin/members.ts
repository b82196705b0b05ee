import type { Member, MembersQuery, Page } from '@tarima/contract';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { PROFILES } from '../discover/labels';
import { querySummaries } from '../profiles/summaries';
import { LAST_CHARACTER } from '../search/corpus';
import { matchText } from '../search/match-text';

/** A search stops at this many addresses and this many names: past that, type more. */
const MOST_MATCHES = 200;

// A prepared statement uses the index for a prefix only when it is written as a range.
const MATCHES = `ARRAY(
  (SELECT id FROM users WHERE email ~>=~ :start AND email ~<~ :end
   ORDER BY email USING ~<~ LIMIT ${MOST_MATCHES})
  UNION
  (SELECT (SELECT user_id FROM profiles WHERE id = profile_id) FROM profile_search
   WHERE words @@ CAST(:rarest AS tsquery) AND ts_match_vq(name_words, CAST(:words AS tsquery))
   LIMIT ${MOST_MATCHES}))`;

const BY_USER_ID = 'profile.user_id = ANY($1) ORDER BY profile.created_at';

export async function presentMembers(
  context: Context,
  users: readonly UserRow[],
): Promise<Member[]> {
  const userIds = users.map(({ id }) => id);
  const profiles = await querySummaries(context, BY_USER_ID, userIds);
  return users.map(({ id, email, role, status, created_at }) => ({
    id,
    email,
    role,
    status,
    created_at: created_at.toISOString(),
    profiles: profiles.filter(({ user_id }) => user_id === id),
  }));
}

export async function listMembers(
  context: Context,
  { q, suspended, ...paging }: MembersQuery,
): Promise<Page<Member>> {
  const users = context.db
    .createQueryBuilder(UserRow, 'member')
    .where(suspended ? `status = 'suspended'` : `status <> 'deleted'`);
  if (q) {
    const name = await matchText(context.pool, PROFILES, q);
    users.andWhere(`member.id = ANY(${MATCHES})`, {
      start: q.toLowerCase(),
      end: q.toLowerCase() + LAST_CHARACTER,
      rarest: name?.rarest ?? null,
      words: name?.tsquery ?? null,
    });
  }
  const page = await pageByTime(context.pool, users, paging);
  return { ...page, items: await presentMembers(context, page.items) };
}
