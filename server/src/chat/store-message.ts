import { mediaIdOf, type NewMessage } from '@tarima/contract';
import { canReachSql } from '../access/people';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { transaction } from '../database/transaction';
import { claimMedia } from '../media/claim';
import { raiseNotificationSql } from '../notifications/notify';
import { Refusal } from '../refusal';
import { messageJson, type MessageColumns } from './present';
import { isSideSql } from './sides';

export interface StoredMessage {
  readonly message: MessageColumns;
  readonly peer_id: string;
}

// One statement, since this is the server's busiest write. Numbering locks the conversation until
// the commit, so messages become visible in the order of `seq`, and a failure leaves no gap.
const STORE = `
  WITH turn AS (
    UPDATE conversations SET last_seq = last_seq + 1
    FROM conversation_sides side
    WHERE conversations.id = $1 AND ${isSideSql('side', '$2', '$1')}
      AND ${canReachSql('$2', 'side.peer_id')}
    RETURNING last_seq AS seq, clock_timestamp() AS sent_at,
      side.peer_id, side.profile_id, side.peer_profile_id, side.about_type, side.about_id
  ), message AS (
    INSERT INTO messages
      (conversation_id, sender_id, client_id, body, image_id, seq, about_type, about_id, created_at)
    SELECT $1, $2, $3, $4, $5, seq, about_type, about_id, sent_at FROM turn
    RETURNING *
  ), own_side AS (
    UPDATE conversation_sides side SET active_at = turn.sent_at, about_type = NULL, about_id = NULL
    FROM turn WHERE ${isSideSql('side', '$2', '$1')}
  ), peer_side AS (
    UPDATE conversation_sides side SET active_at = turn.sent_at, unread_count = unread_count + 1,
      unannounced_since = CASE unread_count WHEN 0 THEN turn.sent_at ELSE unannounced_since END,
      profile_id = turn.peer_profile_id, peer_profile_id = turn.profile_id
    FROM turn WHERE ${isSideSql('side', 'turn.peer_id', '$1')}
  ), notification AS (${raiseNotificationSql('message', 'SELECT peer_id, $1 FROM turn')})
  SELECT ${messageJson('message')} AS message, turn.peer_id FROM message, turn`;

function accepted([stored]: StoredMessage[]): StoredMessage {
  if (!stored) throw new Refusal('cannot_message');
  return stored;
}

export async function storeMessage(
  { db, pool }: Context,
  userId: string,
  { conversation_id, client_id, body, image_url }: NewMessage,
): Promise<StoredMessage> {
  const imageId = image_url ? mediaIdOf(image_url) : null;
  const values = [conversation_id, userId, client_id, body || null, imageId];
  if (!imageId) return accepted(await prepared(pool, STORE, values));

  return transaction(db, async (tx) => {
    await claimMedia(tx, { userId, purpose: 'message', fields: { image_url: imageId } });
    return accepted(await tx.query(STORE, values));
  });
}
