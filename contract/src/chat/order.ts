import type { Message } from './message';

// Events can overtake each other or go missing between servers, and catching up can repeat them.
// A client that passes all it gets through these shows each message once and in order.

type Numbered = Pick<Message, 'seq' | 'read_at'>;

/** Each message once, oldest first. The copy that came last wins, but never undoes a reading. */
export function mergeMessages<Item extends Numbered>(
  held: readonly Item[],
  arrived: readonly Item[],
): Item[] {
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  for (const message of arrived) {
    const read_at = message.read_at ?? bySeq.get(message.seq)?.read_at ?? null;
    bySeq.set(message.seq, { ...message, read_at });
  }
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}

/**
 * The `seq` up to which merged messages have no gap, or 0 for none. If the conversation is known to
 * go further, ask for the messages `after` it.
 */
export function completeUpTo(merged: readonly Numbered[]): number {
  const beforeGap = merged.find(({ seq }, index) => merged[index + 1]?.seq !== seq + 1);
  return beforeGap?.seq ?? 0;
}
