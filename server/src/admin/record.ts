import type { AdminAction, Page, PageQuery } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { prepared } from '../database/prepared';
import { AdminActionRow } from './admin-action.entity';

type Decided = Pick<AdminActionRow, 'admin_id' | 'decision' | 'target_type' | 'target_id'> &
  Partial<Pick<AdminActionRow, 'member_id' | 'revision' | 'reason'>>;

/** Call it in the transaction that carries the decision out. */
export async function recordAction(tx: EntityManager, action: Decided): Promise<void> {
  await tx.insert(AdminActionRow, action);
}

interface UserNames {
  id: string;
  email: string | null;
  display_name: string | null;
}

const USER_NAMES = `
  SELECT id, email,
    (SELECT display_name FROM profiles WHERE user_id = users.id ORDER BY created_at LIMIT 1)
  FROM users WHERE id = ANY($1)`;

export async function listActions(
  context: Context,
  { target_id, ...paging }: PageQuery & { readonly target_id?: string },
): Promise<Page<AdminAction>> {
  const actions = context.db.createQueryBuilder(AdminActionRow, 'action');
  if (target_id) actions.where({ target_id });
  const { items: rows, next_cursor } = await pageByTime(context.pool, actions, paging);

  const userIds = rows.flatMap(({ admin_id, member_id }) => [admin_id, member_id]);
  const users = await prepared<UserNames>(context.pool, USER_NAMES, [userIds]);

  const items = rows.map(({ admin_id, member_id, created_at, ...action }) => {
    const admin = users.find(({ id }) => id === admin_id);
    const member = users.find(({ id }) => id === member_id);
    return {
      ...action,
      admin: { id: admin_id, email: admin?.email ?? null },
      member: member_id ? { id: member_id, display_name: member?.display_name ?? null } : null,
      created_at: created_at.toISOString(),
    };
  });
  return { items, next_cursor };
}
