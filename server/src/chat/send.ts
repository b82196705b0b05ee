import type { Message, NewMessage } from '@tarima/contract';
import type { Context } from '../context';
import { violates } from '../database/failures';
import { prepared } from '../database/prepared';
import { userRoom } from '../live/live';
import { found, Refusal } from '../refusal';
import { presentMessages } from './history';
import { messageJson, type MessageColumns } from './present';
import { findSide } from './sides';
import { storeMessage, type StoredMessage } from './store-message';

const SENT_BEFORE = `SELECT ${messageJson('message')} AS message FROM messages message
  WHERE sender_id = $1 AND conversation_id = $2 AND client_id = $3`;

async function presentTo(context: Context, userId: string, row: MessageColumns): Promise<Message> {
  const [message] = await presentMessages(context, userId, [row]);
  return found(message);
}

async function deliver(
  context: Context,
  senderId: string,
  stored: StoredMessage,
): Promise<Message> {
  const { live } = context;
  const [sender, peer] = [userRoom(senderId), userRoom(stored.peer_id)];
  const message = await presentTo(context, senderId, stored.message);
  if (message.about) {
    // What a card shows depends on who is looking.
    live.to(sender).emit('message:new', message);
    live.to(peer).emit('message:new', await presentTo(context, stored.peer_id, stored.message));
  } else {
    live.to([sender, peer]).emit('message:new', message);
  }
  return message;
}

/** A resend gives the message that was stored before, whatever has changed since. */
export async function sendMessage(
  context: Context,
  senderId: string,
  input: NewMessage,
): Promise<Message> {
  try {
    return await deliver(context, senderId, await storeMessage(context, senderId, input));
  } catch (error) {
    if (!(error instanceof Refusal || violates(error, 'messages_sent_once'))) throw error;

    await findSide(context.db, senderId, input.conversation_id);
    const key = [senderId, input.conversation_id, input.client_id];
    const [earlier] = await prepared<{ message: MessageColumns }>(context.pool, SENT_BEFORE, key);
    if (!earlier) throw error;
    return presentTo(context, senderId, earlier.message);
  }
}
