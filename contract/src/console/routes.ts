import { z } from 'zod';
import { userSchema } from '../accounts';
import { declareRoutes, line, pageOf, pageQuery, queryFlag, timestamp } from '../core';
import { profileSummarySchema } from '../profiles';

/** An account as an admin sees it. */
export const memberSchema = userSchema
  .pick({ id: true, email: true, role: true, status: true, created_at: true })
  .extend({ profiles: z.array(profileSummarySchema) })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

const membersQuery = pageQuery.extend({
  /** The start of an e-mail address, or words of a profile's name. */
  q: line({ max: 254 }).default(''),
  suspended: queryFlag.default(false),
});
export type MembersQuery = z.infer<typeof membersQuery>;

const backlogSchema = z.object({ count: z.int(), oldest_at: timestamp.nullable() });
export type Backlog = z.infer<typeof backlogSchema>;

const consoleSummarySchema = z.object({
  posts: backlogSchema,
  reports: backlogSchema,
  tickets: backlogSchema,
  suspended_count: z.int(),
});
export type ConsoleSummary = z.infer<typeof consoleSummarySchema>;

export const consoleRoutes = declareRoutes({
  getConsoleSummary: {
    method: 'GET',
    path: '/admin/summary',
    access: 'admin',
    summary: 'How much waits for the admins, and since when',
    output: consoleSummarySchema,
  },
  listMembers: {
    method: 'GET',
    path: '/admin/users',
    access: 'admin',
    summary: 'Finds accounts, newest first',
    query: membersQuery,
    output: pageOf(memberSchema),
  },
});
