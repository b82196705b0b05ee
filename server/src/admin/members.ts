import type { Member, MembersQuery, Page } from '@tarima/contract';
import { In, Not } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { PROFILES } from '../discover/labels';
import { ProfileRow } from '../profiles/profile.entity';
import { presentSummary, summaryJson, type SummaryColumns } from '../profiles/summaries';
import { matchText } from '../search/match-text';

/** A search stops at this many addresses and this many names: past that, type more. */
const MOST_MATCHES = 200;

const MATCHES = `ARRAY(
  (SELECT id FROM users WHERE email ^@ :start LIMIT ${MOST_MATCHES})
  UNION
  (SELECT (SELECT user_id FROM profiles WHERE id = profile_id) FROM profile_search
   WHERE words @@ CAST(:rarest AS tsquery) AND ts_match_vq(name_words, CAST(:words AS tsquery))
   LIMIT ${MOST_MATCHES}))`;

export async function presentMembers(
  { db, settings }: Context,
  users: readonly UserRow[],
): Promise<Member[]> {
  const rows = await db
    .createQueryBuilder(ProfileRow, 'profile')
    .select(summaryJson('profile'), 'summary')
    .where({ user_id: In(users.map(({ id }) => id)) })
    .orderBy('profile.created_at')
    .getRawMany<{ summary: SummaryColumns }>();
  const profiles = rows.map(({ summary }) => presentSummary(settings, summary));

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
    .where({ status: suspended ? 'suspended' : Not('deleted') });
  if (q) {
    const name = await matchText(context.pool, PROFILES, q);
    users.andWhere(`member.id = ANY(${MATCHES})`, {
      start: q.toLowerCase(),
      rarest: name?.rarest ?? null,
      words: name?.tsquery ?? null,
    });
  }
  const page = await pageByTime(users, paging);
  return { ...page, items: await presentMembers(context, page.items) };
}
