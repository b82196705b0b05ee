import type { Opening, PostKind } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { canReach, lockPair } from '../access/people';
import { visiblePost } from '../access/posts';
import type { ActingCaller } from '../accounts/caller';
import { ProfileRow } from '../profiles/profile.entity';
import { found, Refusal } from '../refusal';
import { ConversationRow } from './conversation.entity';
import { MessageRow } from './message.entity';
import { SideRow } from './side.entity';
import type { TopicColumns } from './topics';

/** Publishing one of these invites messages about it, even with contact-in-app off. */
const INVITING_KINDS: readonly PostKind[] = ['marketplace', 'lesson'];

const NO_TOPIC: TopicColumns = { about_type: null, about_id: null };

async function begin(tx: EntityManager, userId: string, peerId: string): Promise<string> {
  const { id: conversation_id } = await tx.save(tx.create(ConversationRow));
  await tx.insert(SideRow, [
    { conversation_id, user_id: userId, peer_id: peerId },
    { conversation_id, user_id: peerId, peer_id: userId },
  ]);
  return conversation_id;
}

/** A profile's card says which of the peer's profiles is meant, unless they already talk as it. */
async function profileTopic(
  tx: EntityManager,
  side: SideRow | null,
  profileId: string,
): Promise<TopicColumns> {
  const isUnderstood =
    side?.peer_profile_id === profileId &&
    side.about_type !== 'profile' &&
    (await tx.existsBy(MessageRow, { conversation_id: side.conversation_id }));
  return isUnderstood ? NO_TOPIC : { about_type: 'profile', about_id: profileId };
}

/** Gives the pair's one conversation. The peer notices nothing until a message is sent. */
export async function openConversation(
  tx: EntityManager,
  caller: ActingCaller,
  { profile_id, post_id }: Opening,
): Promise<string> {
  const profile = found(await tx.findOneBy(ProfileRow, { id: profile_id, hidden: false }));
  const [user_id, peer_id] = [caller.user_id, profile.user_id];
  await lockPair(tx, user_id, peer_id);
  if (user_id === peer_id || !(await canReach(tx, user_id, peer_id))) {
    throw new Refusal('cannot_message');
  }

  const post = post_id ? await visiblePost(tx, caller, post_id) : null;
  if (post && post.profile_id !== profile_id) throw Refusal.ofField('post_id', 'invalid');
  const side = await tx.findOneBy(SideRow, { user_id, peer_id });
  const isInvited = profile.contact_in_app || (post && INVITING_KINDS.includes(post.kind));
  if (!isInvited && !side?.active_at) throw new Refusal('cannot_message');

  const conversation_id = side?.conversation_id ?? (await begin(tx, user_id, peer_id));
  const topic: TopicColumns = post
    ? { about_type: 'post', about_id: post.id }
    : await profileTopic(tx, side, profile_id);
  await tx.update(
    SideRow,
    { conversation_id, user_id },
    {
      ...topic,
      profile_id: caller.profile_id,
      peer_profile_id: profile_id,
      active_at: () => 'coalesce(active_at, now())',
    },
  );
  return conversation_id;
}

export async function dropNextAbout(
  db: EntityManager,
  user_id: string,
  conversation_id: string,
): Promise<void> {
  await db.update(SideRow, { conversation_id, user_id }, NO_TOPIC);
}
