import type { Block, Page, PageQuery } from '@tarima/contract';
import { appearanceJson } from '../chat/appearance';
import type { Context } from '../context';
import { readUserPage } from '../database/paging';
import { presentSummary, type SummaryColumns } from '../profiles/summaries';

interface BlockColumns {
  user_id: string;
  profile: SummaryColumns | null;
  created_at: Date;
}

const LATEST_BLOCKS = `
  SELECT block.blocked_id AS user_id, block.created_at,
    ${appearanceJson('block.blocked_id', 'block.profile_id')} AS profile
  FROM blocks block
  WHERE block.blocker_id = $1 AND (block.created_at, block.blocked_id) < ($2, $3)
  ORDER BY block.created_at DESC, block.blocked_id DESC`;

export async function listBlocks(
  { pool, settings }: Context,
  userId: string,
  paging: PageQuery,
): Promise<Page<Block>> {
  const page = await readUserPage<BlockColumns>(
    pool,
    { sql: LATEST_BLOCKS, userId, getPosition: (row) => [row.created_at, row.user_id] },
    paging,
  );
  const items = page.items.map(({ user_id, profile, created_at }) => ({
    user_id,
    profile: profile && presentSummary(settings, profile),
    created_at: created_at.toISOString(),
  }));
  return { ...page, items };
}
