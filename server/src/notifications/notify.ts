import type { NotificationKind } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { canReachSql } from '../access/people';
import { afterCommit } from '../database/transaction';
import { userRoom, type Live } from '../live/live';
import { wantsSql } from './toggles';

/** What `ref_id` names, for each kind. */
const SUBJECT_COLUMNS = {
  like: 'post_id',
  comment: 'post_id',
  repost: 'post_id',
  follow: 'profile_id',
  rating: 'profile_id',
  message: 'conversation_id',
  post_approved: 'post_id',
  post_rejected: 'post_id',
  post_removed: 'post_id',
  ticket_answered: 'ticket_id',
} as const satisfies Record<NotificationKind, string>;

interface Addressed {
  /** The recipient. */
  readonly user_id: string;
  /** The recipient's own post, profile or ticket. */
  readonly ref_id: string;
}

interface MemberAct extends Addressed {
  readonly kind: 'like' | 'comment' | 'repost' | 'follow' | 'rating';
  readonly actor: { readonly user_id: string; readonly profile_id: string };
  readonly comment_id?: string;
}

interface TeamDecision extends Addressed {
  readonly kind: 'post_approved' | 'post_rejected' | 'post_removed' | 'ticket_answered';
}

/** Opens a notification, or lifts the unread one, for the `user_id, ref_id` that `source` selects. */
export function raiseNotificationSql(kind: NotificationKind, source: string): string {
  return `
    INSERT INTO notifications (user_id, kind, ref_id, ${SUBJECT_COLUMNS[kind]})
    SELECT due.user_id, '${kind}', due.ref_id, due.ref_id FROM (${source}) due (user_id, ref_id)
    WHERE ${wantsSql('due.user_id', kind)}
    ON CONFLICT (user_id, kind, ref_id) WHERE NOT read DO UPDATE SET created_at = clock_timestamp()
    RETURNING id`;
}

const ADDRESS = 'SELECT $1::uuid, $2::uuid';

const ACTED_BEFORE = `EXISTS (
  SELECT 1 FROM notification_actors act JOIN notifications earlier ON earlier.id = act.notification_id
  WHERE act.profile_id = $4 AND act.recipient_id = $1 AND act.ref_id = $2 AND earlier.kind = $6)`;

function recordAct(tx: EntityManager, act: MemberAct): Promise<{ id: string }[]> {
  const { kind, user_id, ref_id, actor, comment_id = null } = act;
  const welcome = `${ADDRESS} WHERE $1 <> $3::uuid AND ${canReachSql('$3', '$1')}
    AND ($6 = 'comment' OR NOT ${ACTED_BEFORE})`;
  return tx.query(
    `WITH raised AS (${raiseNotificationSql(kind, welcome)})
     INSERT INTO notification_actors (notification_id, profile_id, recipient_id, ref_id, comment_id)
     SELECT id, $4, $1, $2, $5 FROM raised
     ON CONFLICT (notification_id, profile_id)
       DO UPDATE SET comment_id = excluded.comment_id, created_at = excluded.created_at
     RETURNING notification_id AS id`,
    [user_id, ref_id, actor.user_id, actor.profile_id, comment_id, kind],
  );
}

/**
 * Tells a member of something, in the transaction that does it. Nobody hears of their own act, of
 * one across a block, of a kind that they switched off, or twice of the same like or follow.
 */
export async function notify(
  tx: EntityManager,
  live: Live,
  notice: MemberAct | TeamDecision,
): Promise<void> {
  const { kind, user_id, ref_id } = notice;
  const [raised] =
    'actor' in notice
      ? await recordAct(tx, notice)
      : await tx.query<{ id: string }[]>(raiseNotificationSql(kind, ADDRESS), [user_id, ref_id]);
  if (!raised) return;
  afterCommit(tx, () => {
    live.to(userRoom(user_id)).emit('notification:new', { id: raised.id, kind, ref_id });
  });
}
