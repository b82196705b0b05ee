import type { Message } from '@tarima/contract';
import dayjs from 'dayjs';
import type { QueuedMessage } from '@/store/unsent-messages';

/** Consecutive messages of one sender within this interval are drawn as a group. */
const GROUP_INTERVAL_MS = 5 * 60_000;

type TimelineEntry = { key: string; createdAt: string; isOwn: boolean } & (
  { type: 'stored'; message: Message } | { type: 'queued'; message: QueuedMessage }
);

export type TimelineItem = TimelineEntry & { startsDay: boolean; startsGroup: boolean };

/** The rows of a thread, oldest first: the stored messages, then the queued ones. */
export function buildTimeline(
  stored: readonly Message[],
  queued: readonly QueuedMessage[],
  userId: string,
): TimelineItem[] {
  const entries = stored.map((message): TimelineEntry => {
    const isOwn = message.sender_id === userId;
    // An own message keeps the key that it had in the queue, so its row does not move.
    const key = (isOwn && message.client_id) || message.id;
    return { type: 'stored', message, key, createdAt: message.created_at, isOwn };
  });

  // `message:new` can arrive before the acknowledgement that removes a message from the queue.
  const storedKeys = new Set(entries.map(({ key }) => key));
  for (const message of queued) {
    const { clientId: key, createdAt } = message;
    if (!storedKeys.has(key))
      entries.push({ type: 'queued', message, key, createdAt, isOwn: true });
  }

  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const createdAt = dayjs(entry.createdAt);
    const startsDay = !previous || !createdAt.isSame(previous.createdAt, 'day');
    const startsGroup =
      startsDay ||
      previous.isOwn !== entry.isOwn ||
      createdAt.diff(previous.createdAt) > GROUP_INTERVAL_MS;
    return { ...entry, startsDay, startsGroup };
  });
}
