import type { EntityManager } from 'typeorm';
import type { Caller } from '../accounts/caller';
import { dropSignInMethods } from '../accounts/ownership';
import { requirePassword } from '../accounts/passwords';
import { lockCaller, updateUser } from '../accounts/users';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { PROFILES } from '../discover/labels';
import { IdempotencyKeyRow } from '../http/idempotency-key.entity';
import { listingCorpus } from '../marketplace/corpus';
import { MediaRow } from '../media/media.entity';
import { ProfileRow } from '../profiles/profile.entity';
import { ReportRow } from '../reports/report.entity';
import { forgetWords } from '../search/forget-words';
import { TicketRow } from '../support/ticket.entity';

/** The words by which a member's profiles and listings are found, their names among them. */
async function searchWordsOf(tx: EntityManager, userId: string): Promise<string[]> {
  const rows = await tx.query<{ word: string }[]>(
    `SELECT DISTINCT unnest(tsvector_to_array(words)) AS word FROM (
       SELECT words FROM profile_search JOIN profiles ON id = profile_id WHERE user_id = $1
       UNION ALL
       SELECT words FROM listings JOIN posts ON id = post_id
       WHERE posts.user_id = $1 AND kind = 'marketplace') own`,
    [userId],
  );
  return rows.map(({ word }) => word);
}

/**
 * Only an emptied `users` row stays, as the nameless sender of messages. Posts, reactions, follows
 * and ratings cascade from the profiles, and triggers mend other people's counts. Blocks, chats,
 * notifications and saved places go by their triggers on the new status.
 */
export async function deleteAccount(
  context: Context,
  caller: Caller,
  password: string | undefined,
): Promise<void> {
  await requirePassword(context, caller, password);
  const { user_id } = caller;

  await transaction(context.db, async (tx) => {
    const user = await dropSignInMethods(tx, context.live, await lockCaller(tx, caller));
    const words = await searchWordsOf(tx, user_id);

    for (const table of [ProfileRow, MediaRow, TicketRow, IdempotencyKeyRow]) {
      await tx.delete(table, { user_id });
    }
    await tx.delete(ReportRow, { reporter_id: user_id });
    for (const corpus of [PROFILES, listingCorpus]) await forgetWords(tx, corpus, words);
    await updateUser(tx, user, {
      status: 'deleted',
      role: 'member',
      email: null,
      email_confirmed_at: null,
    });
  });
}
