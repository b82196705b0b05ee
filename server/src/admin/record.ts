import type { AdminAction, Page, PageQuery } from '@tarima/contract';
import { In, type EntityManager } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { pageByTime } from '../database/paging';
import { ProfileRow } from '../profiles/profile.entity';
import { AdminActionRow } from './admin-action.entity';

type Decided = Pick<AdminActionRow, 'admin_id' | 'decision' | 'target_type' | 'target_id'> &
  Partial<Pick<AdminActionRow, 'member_id' | 'revision' | 'reason'>>;

/** Call it in the transaction that carries the decision out. */
export async function recordAction(tx: EntityManager, action: Decided): Promise<void> {
  await tx.insert(AdminActionRow, action);
}

export async function listActions(
  db: EntityManager,
  { target_id, ...paging }: PageQuery & { readonly target_id?: string },
): Promise<Page<AdminAction>> {
  const actions = db.createQueryBuilder(AdminActionRow, 'action');
  if (target_id) actions.where({ target_id });
  const { items: rows, next_cursor } = await pageByTime(actions, paging);

  const [admins, profiles] = await Promise.all([
    db.find(UserRow, {
      select: { id: true, email: true },
      where: { id: In(rows.map((row) => row.admin_id)) },
    }),
    db.find(ProfileRow, {
      select: { id: true, user_id: true, display_name: true },
      where: { user_id: In(rows.flatMap((row) => row.member_id ?? [])) },
      order: { created_at: 'ASC' },
    }),
  ]);

  const items = rows.map(({ admin_id, member_id, created_at, ...action }) => {
    const admin = admins.find(({ id }) => id === admin_id);
    const profile = profiles.find(({ user_id }) => user_id === member_id);
    return {
      ...action,
      admin: { id: admin_id, email: admin?.email ?? null },
      member: member_id ? { id: member_id, display_name: profile?.display_name ?? null } : null,
      created_at: created_at.toISOString(),
    };
  });
  return { items, next_cursor };
}
