import { summaryJson } from '../profiles/summaries';

/**
 * SQL for the summary of the profile that a user appears as: the preferred one or, once that is
 * removed, their oldest. Null for a suspended or deleted account.
 */
export function appearanceJson(user: string, preferredProfile: string): string {
  return `(SELECT ${summaryJson('face')} FROM profiles face
    WHERE face.user_id = ${user} AND NOT face.hidden
    ORDER BY face.id IS DISTINCT FROM ${preferredProfile}, face.created_at, face.id LIMIT 1)`;
}
