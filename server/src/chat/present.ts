import type { Conversation, MessagePreview } from '@tarima/contract';
import { jsonOf } from '../database/json';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import { presentSummary, type SummaryColumns } from '../profiles/summaries';
import type { Settings } from '../settings';
import type { TopicColumns } from './topics';

export type MessageColumns = Omit<MessagePreview, 'image' | 'image_url'> &
  TopicColumns & { image: PictureColumns | null };

const PLAIN_MESSAGE_COLUMNS: readonly (keyof MessageColumns)[] = [
  'id',
  'conversation_id',
  'seq',
  'client_id',
  'body',
  'about_type',
  'about_id',
  'created_at',
  'read_at',
];

/** SQL for the `MessageColumns` of the message that a query calls `alias`. */
export function messageJson(alias: string): string {
  return jsonOf(alias, PLAIN_MESSAGE_COLUMNS, {
    sender_id: `(SELECT id FROM users WHERE id = ${alias}.sender_id AND status <> 'deleted')`,
    image: pictureJson(`${alias}.image_id`),
  });
}

export function presentPreview(settings: Settings, columns: MessageColumns): MessagePreview {
  const { image: picture, about_type, about_id, created_at, read_at, ...plain } = columns;
  const image = picture && !picture.withheld ? presentPicture(settings, picture) : null;
  return {
    ...plain,
    image,
    image_url: image?.url ?? null,
    created_at: new Date(created_at).toISOString(),
    read_at: read_at && new Date(read_at).toISOString(),
  };
}

type PlainColumns = Pick<
  Conversation,
  'id' | 'peer_deleted' | 'unread_count' | 'peer_read_seq' | 'blocked_by' | 'can_send'
>;

export interface ConversationColumns extends PlainColumns, TopicColumns {
  user_id: string;
  peer_id: string;
  own_profile: SummaryColumns | null;
  peer_profile: SummaryColumns | null;
  last_message: MessageColumns | null;
  active_at: Date | null;
}

export function presentConversation(settings: Settings, row: ConversationColumns): Conversation {
  const { user_id, peer_id, about_type, about_id, active_at, ...plain } = row;
  const last_message = row.last_message && presentPreview(settings, row.last_message);
  return {
    ...plain,
    member_user_ids: row.peer_deleted ? [user_id] : [user_id, peer_id],
    own_profile: row.own_profile && presentSummary(settings, row.own_profile),
    peer_profile: row.peer_profile && presentSummary(settings, row.peer_profile),
    last_message,
    last_message_at: last_message?.created_at ?? null,
  };
}
