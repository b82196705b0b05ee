import { seqSchema, type Message, type MessagesQuery, type Page } from '@tarima/contract';
import type { Context } from '../context';
import { readCursor, rowsToRead, toPage } from '../database/paging';
import { prepared } from '../database/prepared';
import { found } from '../refusal';
import { messageJson, presentPreview, type MessageColumns } from './present';
import { isSideSql } from './sides';
import { loadTopics } from './topics';

const OLDER = 'seq < $3 ORDER BY seq DESC';
const NEWER = 'seq > $3 ORDER BY seq';
const PAST_EVERY_SEQ = 2 ** 31 - 1;

/** Gives no row to anyone but the conversation's two users. */
function pageSql(range: string, limit: number): string {
  return `
    SELECT array_to_json(ARRAY(
      SELECT ${messageJson('message')} FROM messages message
      WHERE message.conversation_id = $2 AND ${range} LIMIT ${rowsToRead(limit)})) AS messages
    FROM conversation_sides side WHERE ${isSideSql('side', '$1', '$2')}`;
}

export async function presentMessages(
  context: Context,
  viewerId: string,
  rows: readonly MessageColumns[],
): Promise<Message[]> {
  const topicOf = await loadTopics(context, viewerId, rows);
  return rows.map((row) => ({ ...presentPreview(context.settings, row), about: topicOf(row) }));
}

export async function listMessages(
  context: Context,
  userId: string,
  conversationId: string,
  { cursor, limit, before, after }: MessagesQuery,
): Promise<Page<Message>> {
  const from = readCursor(seqSchema, cursor) ?? after ?? before ?? PAST_EVERY_SEQ;
  const [row] = await prepared<{ messages: MessageColumns[] }>(
    context.pool,
    pageSql(after === undefined ? OLDER : NEWER, limit),
    [userId, conversationId, from],
  );
  const page = toPage(found(row).messages, limit, ({ seq }) => seq);
  return { ...page, items: await presentMessages(context, userId, page.items) };
}
