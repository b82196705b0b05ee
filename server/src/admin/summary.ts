import type { Backlog, ConsoleSummary } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { found } from '../refusal';
import { summariseQueue } from '../review/queue';

const SUSPENDED_COUNT = `SELECT count(*)::integer FROM users WHERE status = 'suspended'`;

async function getBacklog(pool: Pool, table: 'report_cases' | 'support_tickets'): Promise<Backlog> {
  const sql = `SELECT count(*)::integer, min(created_at) AS oldest_at FROM ${table} WHERE status = 'open'`;
  const [row] = await prepared<{ count: number; oldest_at: Date | null }>(pool, sql, []);
  const { count, oldest_at } = found(row);
  return { count, oldest_at: oldest_at?.toISOString() ?? null };
}

export async function summariseConsole(context: Context): Promise<ConsoleSummary> {
  const { pool } = context;
  const [{ count, oldest_at }, reports, tickets, [suspended]] = await Promise.all([
    summariseQueue(context),
    getBacklog(pool, 'report_cases'),
    getBacklog(pool, 'support_tickets'),
    prepared<{ count: number }>(pool, SUSPENDED_COUNT, []),
  ]);
  return { posts: { count, oldest_at }, reports, tickets, suspended_count: found(suspended).count };
}
